SELECT pg_catalog.set_config('search_path', '', false);
CREATE FUNCTION public.refuse_final_payslip_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
        BEGIN
            -- The cascade from a deleted circle is the only permitted change.
            IF TG_OP = 'DELETE' AND NOT EXISTS (SELECT FROM circles WHERE id = OLD.circle_id) THEN
                RETURN OLD;
            END IF;
            RAISE integrity_constraint_violation USING MESSAGE = format('payslip "%s" is final', OLD.id);
        END $$;
CREATE TABLE public.calendar_feeds (
    token text NOT NULL,
    circle_id uuid NOT NULL,
    user_id uuid NOT NULL
);
CREATE TABLE public.records (
    circle_id uuid NOT NULL,
    type text NOT NULL COLLATE pg_catalog."C",
    id uuid NOT NULL,
    version integer NOT NULL,
    sort_key text COLLATE pg_catalog."C",
    is_deleted boolean NOT NULL,
    data jsonb NOT NULL
)
PARTITION BY LIST (type);
CREATE TABLE public.calendar_settings (
    circle_id uuid NOT NULL,
    type text NOT NULL COLLATE pg_catalog."C",
    id uuid NOT NULL,
    version integer NOT NULL,
    sort_key text COLLATE pg_catalog."C",
    is_deleted boolean NOT NULL,
    data jsonb NOT NULL,
    CONSTRAINT calendar_settings_id CHECK (((id = circle_id) IS TRUE))
);
CREATE TABLE public.caregiver_profiles (
    circle_id uuid NOT NULL,
    type text NOT NULL COLLATE pg_catalog."C",
    id uuid NOT NULL,
    version integer NOT NULL,
    sort_key text COLLATE pg_catalog."C",
    is_deleted boolean NOT NULL,
    data jsonb NOT NULL,
    CONSTRAINT caregiver_profiles_no_pay_terms CHECK ((((data - '{id,circleId,name,restWeekday,active}'::text[]) = '{}'::jsonb) IS TRUE))
);
CREATE TABLE public.caregivers (
    circle_id uuid NOT NULL,
    type text NOT NULL COLLATE pg_catalog."C",
    id uuid NOT NULL,
    version integer NOT NULL,
    sort_key text COLLATE pg_catalog."C",
    is_deleted boolean NOT NULL,
    data jsonb NOT NULL,
    CONSTRAINT caregivers_pay_type CHECK ((((data ->> 'payType'::text) = ANY (ARRAY['hourly'::text, 'monthly'::text])) IS TRUE)),
    CONSTRAINT caregivers_percentages CHECK (((((((data -> 'employeeDeductPct'::text))::numeric >= (0)::numeric) AND (((data -> 'employeeDeductPct'::text))::numeric <= (100)::numeric)) AND ((((data -> 'employerSsPct'::text))::numeric >= (0)::numeric) AND (((data -> 'employerSsPct'::text))::numeric <= (100)::numeric))) IS TRUE)),
    CONSTRAINT caregivers_rates CHECK (((data @@ '(($."baseRate" > 0 && $."restDayRate" >= 0) && $."holidayRate" >= 0)'::jsonpath) IS TRUE))
);
CREATE TABLE public.chat_credits (
    user_id uuid NOT NULL,
    sessions_left integer NOT NULL,
    last_purchase_id text,
    CONSTRAINT chat_credits_sessions_left_check CHECK ((sessions_left >= 0))
);
CREATE TABLE public.chat_messages (
    session_id uuid NOT NULL,
    sequence integer NOT NULL,
    id uuid NOT NULL,
    author_role text NOT NULL,
    expert_id uuid,
    text text,
    summary jsonb,
    sent_at timestamp with time zone NOT NULL,
    CONSTRAINT chat_messages_author_role_check CHECK ((author_role = ANY (ARRAY['asker'::text, 'expert'::text]))),
    CONSTRAINT chat_messages_check CHECK (((text IS NOT NULL) OR (summary IS NOT NULL)))
);
CREATE TABLE public.chat_sessions (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    circle_id uuid,
    expert_id uuid,
    topic text NOT NULL,
    opened_at timestamp with time zone NOT NULL,
    closed_at timestamp with time zone,
    has_reply boolean DEFAULT false NOT NULL,
    message_count integer DEFAULT 0 NOT NULL,
    asker_read_sequence integer DEFAULT 0 NOT NULL,
    expert_read_sequence integer DEFAULT 0 NOT NULL,
    CONSTRAINT chat_sessions_check CHECK ((expert_id <> user_id)),
    CONSTRAINT chat_sessions_topic_check CHECK ((topic = ANY (ARRAY['medical'::text, 'nursing'::text, 'legal'::text, 'labor'::text])))
);
CREATE TABLE public.circle_profiles (
    circle_id uuid NOT NULL,
    type text NOT NULL COLLATE pg_catalog."C",
    id uuid NOT NULL,
    version integer NOT NULL,
    sort_key text COLLATE pg_catalog."C",
    is_deleted boolean NOT NULL,
    data jsonb NOT NULL,
    CONSTRAINT circle_profiles_id CHECK (((id = circle_id) IS TRUE)),
    CONSTRAINT circle_profiles_patient_name CHECK ((((data ->> 'patientName'::text) <> ''::text) IS TRUE)),
    CONSTRAINT circle_profiles_timezone CHECK ((((data ->> 'timezone'::text) <> ''::text) IS TRUE))
);
CREATE TABLE public.circles (
    id uuid NOT NULL,
    version integer DEFAULT 0 NOT NULL
)
WITH (fillfactor='50');
CREATE TABLE public.commits (
    circle_id uuid NOT NULL,
    version integer NOT NULL,
    nonce integer NOT NULL,
    user_id uuid,
    idempotency_key uuid,
    record_keys jsonb NOT NULL,
    error jsonb
);
CREATE TABLE public.dose_checks (
    circle_id uuid NOT NULL,
    due_at timestamp with time zone
);
CREATE TABLE public.dose_events (
    circle_id uuid NOT NULL,
    type text NOT NULL COLLATE pg_catalog."C",
    id uuid NOT NULL,
    version integer NOT NULL,
    sort_key text COLLATE pg_catalog."C",
    is_deleted boolean NOT NULL,
    data jsonb NOT NULL,
    CONSTRAINT dose_events_actor CHECK (((((data ->> 'state'::text) = ANY (ARRAY['given'::text, 'skipped'::text])) = ((data ->> 'actedBy'::text) IS NOT NULL)) IS TRUE)),
    CONSTRAINT dose_events_state CHECK ((((data ->> 'state'::text) = ANY (ARRAY['pending'::text, 'given'::text, 'skipped'::text, 'missed'::text])) IS TRUE))
);
CREATE TABLE public.events (
    circle_id uuid NOT NULL,
    type text NOT NULL COLLATE pg_catalog."C",
    id uuid NOT NULL,
    version integer NOT NULL,
    sort_key text COLLATE pg_catalog."C",
    is_deleted boolean NOT NULL,
    data jsonb NOT NULL,
    CONSTRAINT events_period CHECK ((((data ->> 'end'::text) >= ((data ->> 'start'::text) COLLATE "C")) IS TRUE)),
    CONSTRAINT events_title CHECK ((((data ->> 'title'::text) <> ''::text) IS TRUE)),
    CONSTRAINT events_type CHECK ((((data ->> 'type'::text) = ANY (ARRAY['appointment'::text, 'treatment'::text, 'visit'::text, 'family'::text, 'other'::text])) IS TRUE))
);
CREATE TABLE public.expenses (
    circle_id uuid NOT NULL,
    type text NOT NULL COLLATE pg_catalog."C",
    id uuid NOT NULL,
    version integer NOT NULL,
    sort_key text COLLATE pg_catalog."C",
    is_deleted boolean NOT NULL,
    data jsonb NOT NULL,
    CONSTRAINT expenses_amount CHECK ((((((data -> 'amount'::text))::numeric <@ '(0,1000000]'::numrange) AND (scale(((data -> 'amount'::text))::numeric) <= 2)) IS TRUE)),
    CONSTRAINT expenses_category CHECK ((((data ->> 'category'::text) = ANY (ARRAY['medical'::text, 'caregiver'::text, 'equipment'::text, 'transport'::text, 'home'::text, 'other'::text])) IS TRUE)),
    CONSTRAINT expenses_currency CHECK ((((data ->> 'currency'::text) ~ '^[A-Z]{3}$'::text) IS TRUE))
);
CREATE TABLE public.experts (
    user_id uuid NOT NULL,
    topics text[] NOT NULL,
    CONSTRAINT experts_topics_check CHECK (((topics <> '{}'::text[]) AND (topics <@ '{medical,nursing,legal,labor}'::text[])))
);
CREATE TABLE public.grant_revocations (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    provider_grant text NOT NULL,
    due_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.invites (
    code text NOT NULL,
    circle_id uuid NOT NULL,
    role text NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    idempotency_key uuid NOT NULL,
    CONSTRAINT invites_code_check CHECK ((length(code) = 8)),
    CONSTRAINT invites_role_check CHECK ((role = ANY (ARRAY['family'::text, 'caregiver'::text, 'professional'::text])))
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.medications (
    circle_id uuid NOT NULL,
    type text NOT NULL COLLATE pg_catalog."C",
    id uuid NOT NULL,
    version integer NOT NULL,
    sort_key text COLLATE pg_catalog."C",
    is_deleted boolean NOT NULL,
    data jsonb NOT NULL,
    CONSTRAINT medications_course CHECK (((((data ->> 'endDate'::text) IS NULL) OR ((data ->> 'endDate'::text) >= (data ->> 'startDate'::text))) IS TRUE)),
    CONSTRAINT medications_label CHECK (((((data ->> 'name'::text) <> ''::text) AND ((data ->> 'doseText'::text) <> ''::text)) IS TRUE)),
    CONSTRAINT medications_revisions CHECK (((jsonb_array_length((data -> 'revisions'::text)) > 0) IS TRUE))
);
CREATE TABLE public.members (
    circle_id uuid NOT NULL,
    type text NOT NULL COLLATE pg_catalog."C",
    id uuid NOT NULL,
    version integer NOT NULL,
    sort_key text COLLATE pg_catalog."C",
    is_deleted boolean NOT NULL,
    data jsonb NOT NULL,
    CONSTRAINT members_role CHECK ((((data ->> 'role'::text) = ANY (ARRAY['admin'::text, 'family'::text, 'caregiver'::text, 'professional'::text])) IS TRUE))
);
CREATE TABLE public.notes (
    circle_id uuid NOT NULL,
    type text NOT NULL COLLATE pg_catalog."C",
    id uuid NOT NULL,
    version integer NOT NULL,
    sort_key text COLLATE pg_catalog."C",
    is_deleted boolean NOT NULL,
    data jsonb NOT NULL,
    CONSTRAINT notes_kind CHECK ((((data ->> 'kind'::text) = ANY (ARRAY['handover'::text, 'visit'::text])) IS TRUE)),
    CONSTRAINT notes_text CHECK ((((data ->> 'text'::text) <> ''::text) IS TRUE))
);
CREATE TABLE public.notifications (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    circle_id uuid,
    category text NOT NULL,
    deduplication_key text NOT NULL,
    actor_id uuid,
    required_roles text[],
    path text NOT NULL,
    text jsonb NOT NULL,
    created_at timestamp with time zone NOT NULL,
    read_at timestamp with time zone
);
CREATE TABLE public.payslips (
    circle_id uuid NOT NULL,
    type text NOT NULL COLLATE pg_catalog."C",
    id uuid NOT NULL,
    version integer NOT NULL,
    sort_key text COLLATE pg_catalog."C",
    is_deleted boolean NOT NULL,
    data jsonb NOT NULL,
    CONSTRAINT payslips_net CHECK (((data @@ '($."gross" >= 0 && $."net" == $."gross" - $."employeeDeduct")'::jsonpath) IS TRUE)),
    CONSTRAINT payslips_state CHECK ((((data ->> 'state'::text) = ANY (ARRAY['draft'::text, 'final'::text])) IS TRUE))
);
CREATE TABLE public.purchases (
    id text NOT NULL,
    product_id text NOT NULL,
    user_id uuid,
    recorded_at timestamp with time zone NOT NULL
);
CREATE TABLE public.rate_limits (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.receipt_files (
    name text NOT NULL,
    circle_id uuid,
    expense_id uuid NOT NULL,
    expires_at timestamp with time zone
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.shifts (
    circle_id uuid NOT NULL,
    type text NOT NULL COLLATE pg_catalog."C",
    id uuid NOT NULL,
    version integer NOT NULL,
    sort_key text COLLATE pg_catalog."C",
    is_deleted boolean NOT NULL,
    data jsonb NOT NULL,
    CONSTRAINT shifts_end CHECK (((data @@ '($."end" == null && $."state" == "logged" || $."end" > $."start")'::jsonpath) IS TRUE)),
    CONSTRAINT shifts_kind CHECK ((((data ->> 'kind'::text) = ANY (ARRAY['regular'::text, 'restDay'::text, 'holiday'::text, 'leave'::text])) IS TRUE)),
    CONSTRAINT shifts_state CHECK ((((data ->> 'state'::text) = ANY (ARRAY['logged'::text, 'approved'::text, 'rejected'::text])) IS TRUE))
);
CREATE TABLE public.socket_io_attachments (
    id bigint NOT NULL,
    created_at timestamp with time zone DEFAULT now(),
    payload bytea
);
CREATE SEQUENCE public.socket_io_attachments_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.socket_io_attachments_id_seq OWNED BY public.socket_io_attachments.id;
CREATE TABLE public.task_instances (
    circle_id uuid NOT NULL,
    type text NOT NULL COLLATE pg_catalog."C",
    id uuid NOT NULL,
    version integer NOT NULL,
    sort_key text COLLATE pg_catalog."C",
    is_deleted boolean NOT NULL,
    data jsonb NOT NULL,
    CONSTRAINT task_instances_done_by CHECK (((((data ->> 'state'::text) = 'open'::text) = ((data ->> 'doneBy'::text) IS NULL)) IS TRUE)),
    CONSTRAINT task_instances_state CHECK ((((data ->> 'state'::text) = ANY (ARRAY['open'::text, 'done'::text, 'skipped'::text])) IS TRUE)),
    CONSTRAINT task_instances_title CHECK ((((data ->> 'title'::text) <> ''::text) IS TRUE))
);
CREATE TABLE public.task_templates (
    circle_id uuid NOT NULL,
    type text NOT NULL COLLATE pg_catalog."C",
    id uuid NOT NULL,
    version integer NOT NULL,
    sort_key text COLLATE pg_catalog."C",
    is_deleted boolean NOT NULL,
    data jsonb NOT NULL,
    CONSTRAINT task_templates_repeat_days CHECK (((((data -> 'repeatDays'::text) <@ '[0, 1, 2, 3, 4, 5, 6]'::jsonb) AND ((data -> 'repeatDays'::text) <> '[]'::jsonb)) IS TRUE)),
    CONSTRAINT task_templates_title CHECK ((((data ->> 'title'::text) <> ''::text) IS TRUE))
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    auth_subject text NOT NULL,
    display_name text NOT NULL,
    locale text NOT NULL,
    week_start smallint DEFAULT 0 NOT NULL,
    muted_notifications text[] DEFAULT '{}'::text[] NOT NULL,
    push_id text,
    provider_grant text,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT users_locale_check CHECK ((locale = ANY (ARRAY['he'::text, 'ar'::text, 'ru'::text, 'en'::text]))),
    CONSTRAINT users_week_start_check CHECK (((week_start >= 0) AND (week_start <= 6)))
);
CREATE TABLE public.vital_readings (
    circle_id uuid NOT NULL,
    type text NOT NULL COLLATE pg_catalog."C",
    id uuid NOT NULL,
    version integer NOT NULL,
    sort_key text COLLATE pg_catalog."C",
    is_deleted boolean NOT NULL,
    data jsonb NOT NULL,
    CONSTRAINT vital_readings_diastolic CHECK (((data @@ '($."type" != "bp" || ($."value2" >= 30 && $."value2" <= 160) && $."value2" < $."value1")'::jsonpath) IS TRUE)),
    CONSTRAINT vital_readings_value_range CHECK (((((data -> 'value1'::text))::numeric <@
CASE (data ->> 'type'::text)
    WHEN 'bp'::text THEN '[50,260]'::numrange
    WHEN 'pulse'::text THEN '[20,250]'::numrange
    WHEN 'temp'::text THEN '[33,43]'::numrange
    WHEN 'glucose'::text THEN '[20,600]'::numrange
    WHEN 'spo2'::text THEN '[50,100]'::numrange
    WHEN 'weight'::text THEN '[1,300]'::numrange
    ELSE NULL::numrange
END) IS TRUE))
);
ALTER TABLE ONLY public.records ATTACH PARTITION public.calendar_settings FOR VALUES IN ('calendarSettings');
ALTER TABLE ONLY public.records ATTACH PARTITION public.caregiver_profiles FOR VALUES IN ('caregiverProfile');
ALTER TABLE ONLY public.records ATTACH PARTITION public.caregivers FOR VALUES IN ('caregiver');
ALTER TABLE ONLY public.records ATTACH PARTITION public.circle_profiles FOR VALUES IN ('circle');
ALTER TABLE ONLY public.records ATTACH PARTITION public.dose_events FOR VALUES IN ('doseEvent');
ALTER TABLE ONLY public.records ATTACH PARTITION public.events FOR VALUES IN ('event');
ALTER TABLE ONLY public.records ATTACH PARTITION public.expenses FOR VALUES IN ('expense');
ALTER TABLE ONLY public.records ATTACH PARTITION public.medications FOR VALUES IN ('medication');
ALTER TABLE ONLY public.records ATTACH PARTITION public.members FOR VALUES IN ('member');
ALTER TABLE ONLY public.records ATTACH PARTITION public.notes FOR VALUES IN ('note');
ALTER TABLE ONLY public.records ATTACH PARTITION public.payslips FOR VALUES IN ('payslip');
ALTER TABLE ONLY public.records ATTACH PARTITION public.shifts FOR VALUES IN ('shift');
ALTER TABLE ONLY public.records ATTACH PARTITION public.task_instances FOR VALUES IN ('taskInstance');
ALTER TABLE ONLY public.records ATTACH PARTITION public.task_templates FOR VALUES IN ('taskTemplate');
ALTER TABLE ONLY public.records ATTACH PARTITION public.vital_readings FOR VALUES IN ('vital');
ALTER TABLE ONLY public.socket_io_attachments ALTER COLUMN id SET DEFAULT nextval('public.socket_io_attachments_id_seq'::regclass);
INSERT INTO public.calendar_feeds VALUES
	('FMJ9721G5VOmtjvM6unmfYueDtSFdkCa5mNzJNuT1pw', 'b5a2ef5f-3750-4ed8-a3aa-7085893bc947', '2ca77908-b34a-4978-923f-19475d8934b4');
INSERT INTO public.calendar_settings VALUES
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'calendarSettings', 'b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 30, NULL, false, '{"id": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "holidayTraditions": []}');
INSERT INTO public.caregiver_profiles VALUES
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'caregiverProfile', 'd034f7f5-6279-46a1-8502-10c16231de2b', 53, NULL, false, '{"id": "d034f7f5-6279-46a1-8502-10c16231de2b", "name": "Maria Santos", "active": true, "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "restWeekday": 6}'),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'caregiverProfile', 'da52d10c-e0bb-410c-8833-236a5941f83e', 55, NULL, true, '{"id": "da52d10c-e0bb-410c-8833-236a5941f83e", "name": "Maria Santos", "active": true, "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "restWeekday": 6}');
INSERT INTO public.caregivers VALUES
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'caregiver', 'da52d10c-e0bb-410c-8833-236a5941f83e', 55, NULL, true, '{"id": "da52d10c-e0bb-410c-8833-236a5941f83e", "name": "Maria Santos", "active": true, "origin": "foreign", "userId": null, "endDate": null, "payType": "hourly", "baseRate": 40, "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "documents": [], "startDate": "2026-01-01", "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "payslipLocale": null, "priorLeaveDays": null, "documentCheckAt": null, "holidaysPerYear": null, "leaveDaysPerYear": 12, "employeeDeductPct": 10}'),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'caregiver', 'd034f7f5-6279-46a1-8502-10c16231de2b', 77, NULL, false, '{"id": "d034f7f5-6279-46a1-8502-10c16231de2b", "name": "Maria Santos", "active": true, "origin": "foreign", "userId": null, "endDate": null, "payType": "hourly", "baseRate": 35.01, "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "documents": [{"kind": "visa", "expiryDate": "2027-02-06"}], "startDate": "2026-01-01", "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "payslipLocale": null, "priorLeaveDays": null, "documentCheckAt": "2027-01-23T06:00:00.000Z", "holidaysPerYear": null, "leaveDaysPerYear": 12, "employeeDeductPct": 10}');
INSERT INTO public.chat_credits VALUES
	('2ca77908-b34a-4978-923f-19475d8934b4', 0, 'bb6081c9-b102-4ac5-8f87-9511455062bc');
INSERT INTO public.chat_messages VALUES
	('8c853b9c-e415-453d-9ebc-e309beab96f9', 1, 'ac5750ba-f8a5-41f4-8b25-5e4b2b54b948', 'asker', NULL, 'שאלה', '{"profile": {"birthYear": 1941}}', '2027-01-07 10:00:00+00'),
	('8c853b9c-e415-453d-9ebc-e309beab96f9', 2, '444d84e4-faa4-44ff-8470-7fe9e7049320', 'expert', '5efc104e-70dc-4810-b935-7a9d2783fdb0', 'Ответ', NULL, '2027-01-07 10:00:00+00');
INSERT INTO public.chat_sessions VALUES
	('8c853b9c-e415-453d-9ebc-e309beab96f9', '2ca77908-b34a-4978-923f-19475d8934b4', 'b5a2ef5f-3750-4ed8-a3aa-7085893bc947', '5efc104e-70dc-4810-b935-7a9d2783fdb0', 'labor', '2027-01-07 10:00:00+00', NULL, true, 2, 0, 0);
INSERT INTO public.circle_profiles VALUES
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'circle', 'b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 9, NULL, false, '{"id": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "contacts": [{"id": "f1ada081-a39d-4e90-90bc-f86d1258575e", "name": "Clinic", "phone": "04-000-0117", "relation": null}], "timezone": "Asia/Jerusalem", "allergies": "Penicillin, noted on 2027-01-07", "birthYear": null, "createdBy": "2ca77908-b34a-4978-923f-19475d8934b4", "conditions": "", "statusNote": "שלום مرحبا Привет 🌿 it''s \"quoted\"", "patientName": "Rivka Levi", "statusNoteAt": "2027-01-07T10:00:00.000Z", "statusNoteBy": "2ca77908-b34a-4978-923f-19475d8934b4"}');
INSERT INTO public.circles VALUES
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 77);
INSERT INTO public.commits VALUES
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 1, 36009393, NULL, NULL, '[{"id": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "type": "circle"}, {"id": "2ca77908-b34a-4978-923f-19475d8934b4", "type": "member"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 2, 278774325, NULL, NULL, '[{"id": "34ea77d0-69be-4ea4-9271-5f617eeab750", "type": "member"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 3, 439643255, NULL, NULL, '[{"id": "2c2c5ac9-1395-4ebc-89e7-0d396cf4f033", "type": "member"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 4, 1110070943, NULL, NULL, '[{"id": "ca41fbd6-4af2-424c-bc18-e2fabd8c800c", "type": "member"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 5, 1530190258, '2ca77908-b34a-4978-923f-19475d8934b4', 'cb319fec-62e1-4687-91f4-2b7859f7b87a', '[{"id": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "type": "circle"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 6, 2108439822, '2ca77908-b34a-4978-923f-19475d8934b4', '2726b195-ec50-4efe-a55e-948dc641b81c', '[{"id": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "type": "circle"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 7, 1974362081, '2ca77908-b34a-4978-923f-19475d8934b4', '0e0a6445-22f3-4ab7-96a6-a0fe4a3a791f', '[{"id": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "type": "circle"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 8, 1816471221, '2ca77908-b34a-4978-923f-19475d8934b4', '768d3ffd-9401-41dc-a8da-adaf049796e9', '[{"id": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "type": "circle"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 9, 1902566184, '2ca77908-b34a-4978-923f-19475d8934b4', '62cbe8c9-45a1-4dd0-953d-7a2eb5de3bbc', '[{"id": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "type": "circle"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 10, 1896479518, '2ca77908-b34a-4978-923f-19475d8934b4', '8248aa79-78b0-44d8-a3c2-1633138767e5', '[{"id": "d86e9a23-cfcb-448d-b92f-49885ecfd508", "type": "vital"}, {"id": "11cde6db-86bc-5b8f-a2b9-82881bfb3e08", "type": "vital"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 11, 546000426, '2ca77908-b34a-4978-923f-19475d8934b4', '2fa97a36-ec49-44ce-81c5-4a51745aeda8', '[{"id": "d86e9a23-cfcb-448d-b92f-49885ecfd508", "type": "vital"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 12, 1112422378, '2ca77908-b34a-4978-923f-19475d8934b4', 'fc890010-da37-4aac-bac5-627301d0fd9f', '[{"id": "d86e9a23-cfcb-448d-b92f-49885ecfd508", "type": "vital"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 13, 1020945961, '2ca77908-b34a-4978-923f-19475d8934b4', '1308183e-bffb-4ca0-974e-3516dfc7c8e6', '[{"id": "d86e9a23-cfcb-448d-b92f-49885ecfd508", "type": "vital"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 14, 2106794822, '2ca77908-b34a-4978-923f-19475d8934b4', 'b0e02bda-7749-4cd7-8908-67805bca6823', '[{"id": "c6dceb73-3e26-4415-ab63-062d50e7590c", "type": "note"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 15, 1304254706, '2ca77908-b34a-4978-923f-19475d8934b4', 'ce4bd34a-12dd-45c9-a685-2d6a09248d5e', '[{"id": "c6dceb73-3e26-4415-ab63-062d50e7590c", "type": "note"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 16, 1703012540, '2ca77908-b34a-4978-923f-19475d8934b4', '35ebd227-3b24-4b4e-995a-d8f3b68f8164', '[{"id": "c6dceb73-3e26-4415-ab63-062d50e7590c", "type": "note"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 17, 618052199, '2ca77908-b34a-4978-923f-19475d8934b4', '1901515c-4ea0-40bd-bf1c-bd214d3d6115', '[{"id": "c6dceb73-3e26-4415-ab63-062d50e7590c", "type": "note"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 18, 1954717667, '2ca77908-b34a-4978-923f-19475d8934b4', 'b57882db-b5bd-4982-a94b-401fcd8da7bc', '[{"id": "7a85b087-0d68-4867-a6a4-ecad34f0d51c", "type": "event"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 19, 1858378676, '2ca77908-b34a-4978-923f-19475d8934b4', '7834c2b9-0f9c-42a9-8d86-d8fc73d5c3df', '[{"id": "7a85b087-0d68-4867-a6a4-ecad34f0d51c", "type": "event"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 20, 464852033, '2ca77908-b34a-4978-923f-19475d8934b4', 'abed9dce-a29c-44fd-93b4-7e8e1056233c', '[{"id": "7a85b087-0d68-4867-a6a4-ecad34f0d51c", "type": "event"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 21, 718039200, '2ca77908-b34a-4978-923f-19475d8934b4', '355b13b6-a7e1-45da-b1a4-51708c5150a8', '[{"id": "7a85b087-0d68-4867-a6a4-ecad34f0d51c", "type": "event"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 22, 795592016, '2ca77908-b34a-4978-923f-19475d8934b4', '3e598ed1-3433-4b20-9df7-7dd6cabcf2e7', '[{"id": "7a85b087-0d68-4867-a6a4-ecad34f0d51c", "type": "event"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 23, 1912410056, '2ca77908-b34a-4978-923f-19475d8934b4', 'ff700c7c-e14f-4089-af73-a25cd03f75be', '[{"id": "7a85b087-0d68-4867-a6a4-ecad34f0d51c", "type": "event"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 24, 823048266, '2ca77908-b34a-4978-923f-19475d8934b4', '84568e96-2b4a-4c93-ad86-c988fcd3d6f4', '[{"id": "7a85b087-0d68-4867-a6a4-ecad34f0d51c", "type": "event"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 25, 1732552396, '2ca77908-b34a-4978-923f-19475d8934b4', '034abdae-3b94-4964-812f-67dba43c319d', '[{"id": "7a85b087-0d68-4867-a6a4-ecad34f0d51c", "type": "event"}, {"id": "0f9e46b3-c3fa-52ab-b971-e9f6608720aa", "type": "event"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 26, 356789036, '2ca77908-b34a-4978-923f-19475d8934b4', 'd2b16cd1-129a-4d59-bf75-1689349831fe', '[{"id": "7a85b087-0d68-4867-a6a4-ecad34f0d51c", "type": "event"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 27, 1359453555, '2ca77908-b34a-4978-923f-19475d8934b4', '76f2d288-c862-4fd3-8665-1f7e178858ba', '[{"id": "7a85b087-0d68-4867-a6a4-ecad34f0d51c", "type": "event"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 28, 32492017, '2ca77908-b34a-4978-923f-19475d8934b4', 'ed8c8168-e5fe-4621-84d7-058db8d236b2', '[{"id": "7a85b087-0d68-4867-a6a4-ecad34f0d51c", "type": "event"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 29, 1390037519, '2ca77908-b34a-4978-923f-19475d8934b4', 'e9ba4589-15d3-4f93-819a-b74c6fa3730a', '[{"id": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "type": "calendarSettings"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 30, 450702731, '2ca77908-b34a-4978-923f-19475d8934b4', '31805a79-1174-4f12-b7fb-e7efa50b79ba', '[{"id": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "type": "calendarSettings"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 31, 568049652, '2ca77908-b34a-4978-923f-19475d8934b4', '3c46a625-035f-447a-a64a-ff022b57cb94', '[{"id": "e82fb57b-e7f1-4e51-9749-5f6cc3c4d95b", "type": "medication"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 32, 589406868, '2ca77908-b34a-4978-923f-19475d8934b4', '69ee7352-08e7-4be6-bff1-19f6ac588f42', '[{"id": "5baebe82-c031-55cb-8e94-550a3ce2eaed", "type": "doseEvent"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 33, 546671227, '2ca77908-b34a-4978-923f-19475d8934b4', '70ef4e98-18b5-400b-b5ca-5dfd9f53b996', '[{"id": "5baebe82-c031-55cb-8e94-550a3ce2eaed", "type": "doseEvent"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 34, 1442708772, '2ca77908-b34a-4978-923f-19475d8934b4', 'd82a5244-47d0-4b85-87fb-05254759b5cf', '[{"id": "5baebe82-c031-55cb-8e94-550a3ce2eaed", "type": "doseEvent"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 35, 376525190, '2ca77908-b34a-4978-923f-19475d8934b4', 'ed94e004-00de-4790-9c0d-24918c4dc898', '[{"id": "5baebe82-c031-55cb-8e94-550a3ce2eaed", "type": "doseEvent"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 36, 251667546, '2ca77908-b34a-4978-923f-19475d8934b4', 'db158263-b72e-42b6-8557-126122db0df1', '[{"id": "fa67a8a1-2152-5706-a03b-aa6ba07e52c0", "type": "doseEvent"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 37, 1236795419, '2ca77908-b34a-4978-923f-19475d8934b4', '2d27cccf-e110-4c59-a6da-3a655cce0ea0', '[{"id": "e82fb57b-e7f1-4e51-9749-5f6cc3c4d95b", "type": "medication"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 38, 2005150241, '2ca77908-b34a-4978-923f-19475d8934b4', '52258beb-cd37-42fd-b82c-05fffd717c6c', '[{"id": "3fe9f462-ee0c-4a6a-9daa-fa8c0de546ac", "type": "medication"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 39, 931704557, '2ca77908-b34a-4978-923f-19475d8934b4', '7ee444e5-51bf-42ef-a11f-41668d5bee56', '[{"id": "18cbb5f5-1311-44cd-8779-667d527a46e8", "type": "doseEvent"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 40, 2075960154, '2ca77908-b34a-4978-923f-19475d8934b4', '1839cb1e-548c-45d0-8286-d3647f035b7a', '[{"id": "3fe9f462-ee0c-4a6a-9daa-fa8c0de546ac", "type": "medication"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 41, 1143856228, '2ca77908-b34a-4978-923f-19475d8934b4', '93a66f0e-9813-4a1b-a59c-d02dc1df9cc3', '[{"id": "3fe9f462-ee0c-4a6a-9daa-fa8c0de546ac", "type": "medication"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 42, 129848534, '2ca77908-b34a-4978-923f-19475d8934b4', '3bd3b680-903c-40b4-ad72-b0839266ee58', '[{"id": "3fe9f462-ee0c-4a6a-9daa-fa8c0de546ac", "type": "medication"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 43, 354343906, '2ca77908-b34a-4978-923f-19475d8934b4', '1ce0242b-88df-40dd-a98c-d09727f6c5db', '[{"id": "976da779-0afe-4237-8251-55a5ea96b14c", "type": "taskTemplate"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 44, 1748959540, '2ca77908-b34a-4978-923f-19475d8934b4', '94df3d03-280e-4f5c-a283-b3bca7289a04', '[{"id": "f42ec501-6250-5687-a9ac-95951226ed53", "type": "taskInstance"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 45, 1177263620, '2ca77908-b34a-4978-923f-19475d8934b4', '9b989920-93f0-400b-91dd-8afae3bdaeb5', '[{"id": "976da779-0afe-4237-8251-55a5ea96b14c", "type": "taskTemplate"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 46, 1697362082, '2ca77908-b34a-4978-923f-19475d8934b4', '5d160898-80a6-46e1-bc7c-b2afe8afee0a', '[{"id": "976da779-0afe-4237-8251-55a5ea96b14c", "type": "taskTemplate"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 47, 1315184861, '2ca77908-b34a-4978-923f-19475d8934b4', '40abce31-002b-4479-b1b2-0a7cbe6e060d', '[{"id": "976da779-0afe-4237-8251-55a5ea96b14c", "type": "taskTemplate"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 48, 1304647327, '2ca77908-b34a-4978-923f-19475d8934b4', 'e433575e-d2af-44f0-9a8e-69fcce88327e', '[{"id": "ea0a54c3-da14-4982-904d-a393a99e972f", "type": "taskInstance"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 49, 1994353407, '2ca77908-b34a-4978-923f-19475d8934b4', '0620753d-e104-4e87-b5c7-da42b3237098', '[{"id": "ea0a54c3-da14-4982-904d-a393a99e972f", "type": "taskInstance"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 68, 1646869040, '2ca77908-b34a-4978-923f-19475d8934b4', 'fbef645d-cc93-480d-a1ab-44351bb87c08', '[{"id": "c56948df-d022-4c1b-9162-d58ac7c1e8a5", "type": "payslip"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 69, 795405132, '2ca77908-b34a-4978-923f-19475d8934b4', '11150605-dd67-4ba0-8f69-c0dafae65c60', '[{"id": "c56948df-d022-4c1b-9162-d58ac7c1e8a5", "type": "payslip"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 70, 1645190873, '2ca77908-b34a-4978-923f-19475d8934b4', '27c9cbd0-c128-4e5e-99da-52df0feeb527', '[{"id": "8fd2a6e7-383e-5749-98af-5742e74f1cce", "type": "expense"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 71, 1588060777, '2ca77908-b34a-4978-923f-19475d8934b4', 'f296dcf0-4241-4355-a69d-149f31d239f8', '[{"id": "c23a9dcf-c8ef-4119-a2bb-8476619dab73", "type": "expense"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 72, 265569578, '2ca77908-b34a-4978-923f-19475d8934b4', '93c8d96d-eaf7-4ad1-830c-e1278aab0419', '[{"id": "c23a9dcf-c8ef-4119-a2bb-8476619dab73", "type": "expense"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 73, 408585185, '2ca77908-b34a-4978-923f-19475d8934b4', 'fe751841-b706-47ea-a38a-6cdf8af431e0', '[{"id": "ca41fbd6-4af2-424c-bc18-e2fabd8c800c", "type": "member"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 74, 1389688247, '34ea77d0-69be-4ea4-9271-5f617eeab750', '1c5b3771-15da-4980-9d3d-56490fe04607', '[{"id": "ec99b0ed-ba15-483b-bb3a-fcdcbe455d30", "type": "expense"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 75, 559823909, '34ea77d0-69be-4ea4-9271-5f617eeab750', 'c0da0627-8c76-4861-8d22-c0f93aacc78f', '[{"id": "ec99b0ed-ba15-483b-bb3a-fcdcbe455d30", "type": "expense"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 76, 93959905, NULL, NULL, '[{"id": "fa67a8a1-2152-5706-a03b-aa6ba07e52c0", "type": "doseEvent"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 50, 962106010, '2ca77908-b34a-4978-923f-19475d8934b4', 'c667e3a9-6207-475c-bfa8-85290653afa7', '[{"id": "ea0a54c3-da14-4982-904d-a393a99e972f", "type": "taskInstance"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 51, 1756129590, '2ca77908-b34a-4978-923f-19475d8934b4', 'adf5319c-21cf-41ee-8c3b-f09d1f32f097', '[{"id": "ea0a54c3-da14-4982-904d-a393a99e972f", "type": "taskInstance"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 52, 1292544552, '2ca77908-b34a-4978-923f-19475d8934b4', 'c40d2772-400a-4643-88c2-a22b8d89df1f', '[{"id": "d034f7f5-6279-46a1-8502-10c16231de2b", "type": "caregiver"}, {"id": "d034f7f5-6279-46a1-8502-10c16231de2b", "type": "caregiverProfile"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 53, 1253654582, '2ca77908-b34a-4978-923f-19475d8934b4', '675b6f6c-9234-4090-bdff-77faf727a724', '[{"id": "d034f7f5-6279-46a1-8502-10c16231de2b", "type": "caregiver"}, {"id": "d034f7f5-6279-46a1-8502-10c16231de2b", "type": "caregiverProfile"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 54, 354632111, '2ca77908-b34a-4978-923f-19475d8934b4', '89275f51-5d83-49d1-9e88-834d2a14209e', '[{"id": "da52d10c-e0bb-410c-8833-236a5941f83e", "type": "caregiver"}, {"id": "da52d10c-e0bb-410c-8833-236a5941f83e", "type": "caregiverProfile"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 55, 2129551486, '2ca77908-b34a-4978-923f-19475d8934b4', '028d3ca2-31da-4d2a-a4b2-c1f395caeca7', '[{"id": "da52d10c-e0bb-410c-8833-236a5941f83e", "type": "caregiver"}, {"id": "da52d10c-e0bb-410c-8833-236a5941f83e", "type": "caregiverProfile"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 56, 1486344584, '2ca77908-b34a-4978-923f-19475d8934b4', '657d341c-1a5a-4b26-b6a8-47066da5fd11', '[{"id": "050142c7-ed38-43b3-a885-5883379afc55", "type": "shift"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 57, 920412362, '2ca77908-b34a-4978-923f-19475d8934b4', 'b64ef7a3-eb6e-4f9d-aa71-67fd1924beea', '[{"id": "050142c7-ed38-43b3-a885-5883379afc55", "type": "shift"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 58, 222553346, '2ca77908-b34a-4978-923f-19475d8934b4', 'd3303bde-257b-46c1-b7c9-8d64fe96e955', '[{"id": "050142c7-ed38-43b3-a885-5883379afc55", "type": "shift"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 59, 490157385, '2ca77908-b34a-4978-923f-19475d8934b4', 'dbe1dbe4-1b6f-471b-820b-70937a797fbd', '[{"id": "050142c7-ed38-43b3-a885-5883379afc55", "type": "shift"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 60, 852913742, '2ca77908-b34a-4978-923f-19475d8934b4', 'b25ae439-8e5e-449b-9309-cd31d005189e', '[{"id": "050142c7-ed38-43b3-a885-5883379afc55", "type": "shift"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 61, 478249710, '2ca77908-b34a-4978-923f-19475d8934b4', '40087c78-9012-4e67-a751-b45070df76e0', '[{"id": "e448f55e-e878-4449-99cf-5360b353b2ab", "type": "shift"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 62, 221717299, '2ca77908-b34a-4978-923f-19475d8934b4', '139fb178-859a-47cc-bf87-08ac9d7d9409', '[{"id": "e448f55e-e878-4449-99cf-5360b353b2ab", "type": "shift"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 63, 36036519, '2ca77908-b34a-4978-923f-19475d8934b4', 'f5457373-e2b7-459f-af8e-ffd81a2e7c96', '[{"id": "e448f55e-e878-4449-99cf-5360b353b2ab", "type": "shift"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 64, 1589956804, '2ca77908-b34a-4978-923f-19475d8934b4', 'ddc037b0-6dcb-48c5-a109-5cbe1c9eb8ea', '[{"id": "ef21c412-dce5-44e2-9b4e-a466c47bd54a", "type": "expense"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 65, 1805806761, '2ca77908-b34a-4978-923f-19475d8934b4', 'ea6603b5-c925-4df6-a231-a63595ce5aaf', '[{"id": "ef21c412-dce5-44e2-9b4e-a466c47bd54a", "type": "expense"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 66, 667270987, '2ca77908-b34a-4978-923f-19475d8934b4', 'f1334a99-2861-4503-b97c-9d55b18daa2c', '[{"id": "ef21c412-dce5-44e2-9b4e-a466c47bd54a", "type": "expense"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 67, 656879164, '2ca77908-b34a-4978-923f-19475d8934b4', '62d013b5-9249-4533-9388-524652054f21', '[{"id": "ef21c412-dce5-44e2-9b4e-a466c47bd54a", "type": "expense"}]', NULL),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 77, 1094681021, NULL, NULL, '[{"id": "d034f7f5-6279-46a1-8502-10c16231de2b", "type": "caregiver"}]', NULL);
INSERT INTO public.dose_checks VALUES
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', '2027-01-08 11:30:00+00');
INSERT INTO public.dose_events VALUES
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'doseEvent', '5baebe82-c031-55cb-8e94-550a3ce2eaed', 35, '2027-01-07T10:30:00.000Z', false, '{"id": "5baebe82-c031-55cb-8e94-550a3ce2eaed", "date": "2027-01-07", "name": "Ramipril", "note": null, "time": "12:30", "marks": [{"id": "69ee7352-08e7-4be6-bff1-19f6ac588f42", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "2ca77908-b34a-4978-923f-19475d8934b4", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": "2027-01-07T10:00:00.000Z", "retractedBy": "2ca77908-b34a-4978-923f-19475d8934b4"}, {"id": "d82a5244-47d0-4b85-87fb-05254759b5cf", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "2ca77908-b34a-4978-923f-19475d8934b4", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": "2027-01-07T10:00:00.000Z", "retractedBy": "2ca77908-b34a-4978-923f-19475d8934b4"}, {"id": "ed94e004-00de-4790-9c0d-24918c4dc898", "note": null, "state": "given", "actedAt": "2027-01-07T09:50:00.000Z", "actedBy": "2ca77908-b34a-4978-923f-19475d8934b4", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": null, "retractedBy": null}], "state": "given", "actedAt": "2027-01-07T09:50:00.000Z", "actedBy": "2ca77908-b34a-4978-923f-19475d8934b4", "movedBy": null, "doseText": "5 mg", "isAlerted": false, "scheduledAt": "2027-01-07T10:30:00.000Z", "medicationId": "e82fb57b-e7f1-4e51-9749-5f6cc3c4d95b"}'),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'doseEvent', '18cbb5f5-1311-44cd-8779-667d527a46e8', 39, '2027-01-07T10:00:00.000Z', false, '{"id": "18cbb5f5-1311-44cd-8779-667d527a46e8", "date": "2027-01-07", "name": "Paracetamol", "note": null, "time": null, "marks": [{"id": "7ee444e5-51bf-42ef-a11f-41668d5bee56", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "2ca77908-b34a-4978-923f-19475d8934b4", "doseText": "500 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": null, "retractedBy": null}], "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "2ca77908-b34a-4978-923f-19475d8934b4", "movedBy": null, "doseText": "500 mg", "isAlerted": false, "scheduledAt": "2027-01-07T10:00:00.000Z", "medicationId": "3fe9f462-ee0c-4a6a-9daa-fa8c0de546ac"}'),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'doseEvent', 'fa67a8a1-2152-5706-a03b-aa6ba07e52c0', 76, '2027-01-07T19:00:00.000Z', false, '{"id": "fa67a8a1-2152-5706-a03b-aa6ba07e52c0", "date": "2027-01-07", "name": "Ramipril", "note": null, "time": "20:00", "marks": [], "state": "missed", "actedAt": null, "actedBy": null, "movedBy": "2ca77908-b34a-4978-923f-19475d8934b4", "doseText": "10 mg", "isAlerted": true, "scheduledAt": "2027-01-07T19:00:00.000Z", "medicationId": "e82fb57b-e7f1-4e51-9749-5f6cc3c4d95b"}');
INSERT INTO public.events VALUES
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'event', '0f9e46b3-c3fa-52ab-b971-e9f6608720aa', 25, '2027-01-15', false, '{"id": "0f9e46b3-c3fa-52ab-b971-e9f6608720aa", "end": "2027-01-12T14:00:00.000Z", "type": "treatment", "notes": null, "start": "2027-01-12T13:00:00.000Z", "title": "Physiotherapy", "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "isAllDay": false, "lastDate": "2027-01-15", "location": null, "timezone": "Asia/Jerusalem", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "2ca77908-b34a-4978-923f-19475d8934b4", "firstDate": "2027-01-12", "overrides": {}, "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "2ca77908-b34a-4978-923f-19475d8934b4", "anchorDate": "2027-01-07", "assigneeId": null, "recurrence": {"interval": 1, "weekdays": null, "frequency": "daily", "untilDate": "2027-01-15", "monthlyMode": null, "occurrenceCount": null}, "reminderMin": 30, "continuation": null, "repeatEndDate": "2027-01-15"}'),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'event', '7a85b087-0d68-4867-a6a4-ecad34f0d51c', 28, '2027-01-11', false, '{"id": "7a85b087-0d68-4867-a6a4-ecad34f0d51c", "end": "2027-01-07T14:00:00.000Z", "type": "treatment", "notes": "Bring the walker", "start": "2027-01-07T13:00:00.000Z", "title": "Physiotherapy", "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "isAllDay": false, "lastDate": "2027-01-11", "location": null, "timezone": "Asia/Jerusalem", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "2ca77908-b34a-4978-923f-19475d8934b4", "firstDate": "2027-01-07", "overrides": {"2027-01-08": {"updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "2ca77908-b34a-4978-923f-19475d8934b4"}, "2027-01-09": {"location": "Room 4", "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "2ca77908-b34a-4978-923f-19475d8934b4"}, "2027-01-10": {"updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "2ca77908-b34a-4978-923f-19475d8934b4"}}, "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "2ca77908-b34a-4978-923f-19475d8934b4", "anchorDate": "2027-01-07", "assigneeId": null, "recurrence": {"interval": 1, "weekdays": null, "frequency": "daily", "untilDate": "2027-01-11", "monthlyMode": null, "occurrenceCount": null}, "reminderMin": null, "continuation": {"id": "0f9e46b3-c3fa-52ab-b971-e9f6608720aa", "date": "2027-01-12"}, "repeatEndDate": "2027-01-11"}');
INSERT INTO public.expenses VALUES
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'expense', 'ef21c412-dce5-44e2-9b4e-a466c47bd54a', 67, '2027-01-07', false, '{"id": "ef21c412-dce5-44e2-9b4e-a466c47bd54a", "date": "2027-01-07", "note": "Pharmacy", "amount": 604.9, "payerId": null, "category": "medical", "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "2ca77908-b34a-4978-923f-19475d8934b4", "payslipId": null, "receiptPath": null}'),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'expense', '8fd2a6e7-383e-5749-98af-5742e74f1cce', 70, '2027-01-07', false, '{"id": "8fd2a6e7-383e-5749-98af-5742e74f1cce", "date": "2027-01-07", "note": null, "amount": 393.34, "payerId": "2ca77908-b34a-4978-923f-19475d8934b4", "category": "caregiver", "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "2ca77908-b34a-4978-923f-19475d8934b4", "payslipId": "c56948df-d022-4c1b-9162-d58ac7c1e8a5", "receiptPath": null}'),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'expense', 'c23a9dcf-c8ef-4119-a2bb-8476619dab73', 72, '2027-01-07', false, '{"id": "c23a9dcf-c8ef-4119-a2bb-8476619dab73", "date": "2027-01-07", "note": null, "amount": 100, "payerId": null, "category": "medical", "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "2ca77908-b34a-4978-923f-19475d8934b4", "payslipId": null, "receiptPath": "435450de-e5c4-4fc5-8762-d2857990197d.jpg"}'),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'expense', 'ec99b0ed-ba15-483b-bb3a-fcdcbe455d30', 75, '2027-01-07', true, '{"id": "ec99b0ed-ba15-483b-bb3a-fcdcbe455d30", "date": "2027-01-07", "note": null, "amount": 100, "payerId": null, "category": "medical", "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "34ea77d0-69be-4ea4-9271-5f617eeab750", "payslipId": null, "receiptPath": null}');
INSERT INTO public.experts VALUES
	('5efc104e-70dc-4810-b935-7a9d2783fdb0', '{medical,nursing,legal,labor}');
INSERT INTO public.invites VALUES
	('953AN6BA', 'b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'family', '2027-01-14 10:00:00.51+00', '93ec1d29-47e9-419d-a707-da117eb8bdb4'),
	('9D2M6JSX', 'b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'caregiver', '2027-01-14 10:00:00.797+00', 'f2337fc4-f597-43c6-92a4-ebb0c5f1b97e');
INSERT INTO public.kysely_migration VALUES
	('001-core', '2027-01-07T23:35:49.238Z'),
	('002-notifications', '2027-01-07T23:35:49.282Z'),
	('003-vitals', '2027-01-07T23:35:49.326Z'),
	('004-calendar', '2027-01-07T23:35:49.434Z'),
	('005-medications', '2027-01-07T23:35:49.530Z'),
	('006-tasks', '2027-01-07T23:35:49.587Z'),
	('007-notes', '2027-01-07T23:35:49.649Z'),
	('008-payroll', '2027-01-07T23:35:49.842Z'),
	('009-expenses', '2027-01-07T23:35:49.905Z'),
	('010-chat', '2027-01-07T23:35:50.084Z'),
	('011-members', '2027-01-07T23:35:50.105Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.medications VALUES
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'medication', 'e82fb57b-e7f1-4e51-9749-5f6cc3c4d95b', 37, NULL, false, '{"id": "e82fb57b-e7f1-4e51-9749-5f6cc3c4d95b", "name": "Ramipril", "times": ["12:30", "20:00"], "active": true, "endDate": null, "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "doseText": "10 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "2ca77908-b34a-4978-923f-19475d8934b4", "createdAt": "2027-01-07T10:00:00.000Z", "frequency": "daily", "revisions": [{"times": ["12:30", "20:00"], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "daily", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [], "previousLabels": [{"name": "Ramipril", "until": "2027-01-07T10:00:00.000Z", "doseText": "5 mg"}]}'),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'medication', '3fe9f462-ee0c-4a6a-9daa-fa8c0de546ac', 42, NULL, false, '{"id": "3fe9f462-ee0c-4a6a-9daa-fa8c0de546ac", "name": "Paracetamol", "times": [], "active": false, "endDate": null, "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "doseText": "500 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "2ca77908-b34a-4978-923f-19475d8934b4", "createdAt": "2027-01-07T10:00:00.000Z", "frequency": "asNeeded", "revisions": [{"times": [], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "asNeeded", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [{"id": "1839cb1e-548c-45d0-8286-d3647f035b7a", "from": "2027-01-07T10:00:00.000Z", "until": null, "byUser": "2ca77908-b34a-4978-923f-19475d8934b4", "status": "paused"}], "previousLabels": []}');
INSERT INTO public.members VALUES
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'member', '2ca77908-b34a-4978-923f-19475d8934b4', 1, NULL, false, '{"id": "2ca77908-b34a-4978-923f-19475d8934b4", "role": "admin", "userId": "2ca77908-b34a-4978-923f-19475d8934b4", "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "joinedAt": "2027-01-07T10:00:00.364Z", "caregiverId": null, "displayName": "Dana Levi"}'),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'member', '34ea77d0-69be-4ea4-9271-5f617eeab750', 2, NULL, false, '{"id": "34ea77d0-69be-4ea4-9271-5f617eeab750", "role": "family", "userId": "34ea77d0-69be-4ea4-9271-5f617eeab750", "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "joinedAt": "2027-01-07T10:00:00.652Z", "caregiverId": null, "displayName": "Yossi Levi"}'),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'member', '2c2c5ac9-1395-4ebc-89e7-0d396cf4f033', 3, NULL, false, '{"id": "2c2c5ac9-1395-4ebc-89e7-0d396cf4f033", "role": "caregiver", "userId": "2c2c5ac9-1395-4ebc-89e7-0d396cf4f033", "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "joinedAt": "2027-01-07T10:00:01.277Z", "caregiverId": null, "displayName": "Maria Santos"}'),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'member', 'ca41fbd6-4af2-424c-bc18-e2fabd8c800c', 73, NULL, true, '{"id": "ca41fbd6-4af2-424c-bc18-e2fabd8c800c", "role": "professional", "userId": "ca41fbd6-4af2-424c-bc18-e2fabd8c800c", "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "joinedAt": "2027-01-07T10:00:01.551Z", "caregiverId": null, "displayName": ""}');
INSERT INTO public.notes VALUES
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'note', 'c6dceb73-3e26-4415-ab63-062d50e7590c', 17, '2027-01-07T10:00:00.000Z', false, '{"id": "c6dceb73-3e26-4415-ab63-062d50e7590c", "kind": "handover", "text": "שלום مرحبا Привет 🌿 it''s \"quoted\"", "byRole": "admin", "byUser": "2ca77908-b34a-4978-923f-19475d8934b4", "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "editedAt": "2027-01-07T10:00:00.000Z", "editedBy": "2ca77908-b34a-4978-923f-19475d8934b4", "writtenAt": "2027-01-07T10:00:00.000Z"}');
INSERT INTO public.notifications VALUES
	('e5e83aff-4012-464a-a604-22e002f86443', '2ca77908-b34a-4978-923f-19475d8934b4', 'b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'memberJoined', 'member-joined:34ea77d0-69be-4ea4-9271-5f617eeab750:2027-01-07T10:00:00.652Z', '34ea77d0-69be-4ea4-9271-5f617eeab750', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:00.652+00', NULL),
	('d4e47b5c-0fa0-4c38-a269-c0b82e8ab3e6', '2ca77908-b34a-4978-923f-19475d8934b4', 'b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'memberJoined', 'member-joined:2c2c5ac9-1395-4ebc-89e7-0d396cf4f033:2027-01-07T10:00:01.277Z', '2c2c5ac9-1395-4ebc-89e7-0d396cf4f033', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:01.277+00', NULL),
	('e60f090b-166f-418f-85a4-3cd0996a9e16', '2ca77908-b34a-4978-923f-19475d8934b4', 'b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'memberJoined', 'member-joined:ca41fbd6-4af2-424c-bc18-e2fabd8c800c:2027-01-07T10:00:01.551Z', 'ca41fbd6-4af2-424c-bc18-e2fabd8c800c', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:01.551+00', NULL),
	('6adb6c25-f771-4848-abb4-e2c4447b9991', 'ca41fbd6-4af2-424c-bc18-e2fabd8c800c', 'b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'note', 'note:c6dceb73-3e26-4415-ab63-062d50e7590c', '2ca77908-b34a-4978-923f-19475d8934b4', '{admin,family,caregiver,professional}', '/notes/c6dceb73-3e26-4415-ab63-062d50e7590c', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('1d42836a-269c-4890-b5a4-dad7c5fad160', '2c2c5ac9-1395-4ebc-89e7-0d396cf4f033', 'b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'note', 'note:c6dceb73-3e26-4415-ab63-062d50e7590c', '2ca77908-b34a-4978-923f-19475d8934b4', '{admin,family,caregiver,professional}', '/notes/c6dceb73-3e26-4415-ab63-062d50e7590c', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('3101011a-1262-4cd3-bc9d-97c034279cac', '34ea77d0-69be-4ea4-9271-5f617eeab750', 'b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'note', 'note:c6dceb73-3e26-4415-ab63-062d50e7590c', '2ca77908-b34a-4978-923f-19475d8934b4', '{admin,family,caregiver,professional}', '/notes/c6dceb73-3e26-4415-ab63-062d50e7590c', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('71895384-63d7-4ee5-bdfd-42623576adf0', '34ea77d0-69be-4ea4-9271-5f617eeab750', 'b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'doseMarked', 'dose.marked:2027-01-07T10:30:00.000Z:given:0', '2ca77908-b34a-4978-923f-19475d8934b4', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "سُجِّل إعطاء جرعة الساعة 12:30.", "title": "أُعطيت جرعة"}, "en": {"body": "A dose for 12:30 was recorded as given.", "title": "Dose given"}, "he": {"body": "נרשם שמנה של 12:30 ניתנה.", "title": "מנה ניתנה"}, "ru": {"body": "Приём в 12:30 отмечен: лекарство дано.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('17a4a3b7-f116-45cd-b28c-92357706f52f', '34ea77d0-69be-4ea4-9271-5f617eeab750', 'b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'doseMarked', 'dose.marked:2027-01-07T10:30:00.000Z:given:1', '2ca77908-b34a-4978-923f-19475d8934b4', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "سُجِّل إعطاء جرعة الساعة 12:30.", "title": "أُعطيت جرعة"}, "en": {"body": "A dose for 12:30 was recorded as given.", "title": "Dose given"}, "he": {"body": "נרשם שמנה של 12:30 ניתנה.", "title": "מנה ניתנה"}, "ru": {"body": "Приём в 12:30 отмечен: лекарство дано.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('d718b217-6158-4430-8a90-3ae2a45624b8', '34ea77d0-69be-4ea4-9271-5f617eeab750', 'b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'doseMarked', 'dose.marked:2027-01-07T10:00:00.000Z:given:0', '2ca77908-b34a-4978-923f-19475d8934b4', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "سُجِّل إعطاء جرعة الساعة 12:00.", "title": "أُعطيت جرعة"}, "en": {"body": "A dose for 12:00 was recorded as given.", "title": "Dose given"}, "he": {"body": "נרשם שמנה של 12:00 ניתנה.", "title": "מנה ניתנה"}, "ru": {"body": "Приём в 12:00 отмечен: лекарство дано.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('0637aca0-a6ce-443b-860c-dcd3cbc0786f', '2ca77908-b34a-4978-923f-19475d8934b4', NULL, 'chatReply', 'chatReply/8c853b9c-e415-453d-9ebc-e309beab96f9/444d84e4-faa4-44ff-8470-7fe9e7049320', NULL, NULL, '/chat/8c853b9c-e415-453d-9ebc-e309beab96f9', '{"ar": {"body": "الردّ بانتظارك في محادثة الاستشارة.", "title": "وصل ردّ على سؤالك"}, "en": {"body": "Open the conversation to read the answer.", "title": "The expert replied"}, "he": {"body": "התשובה מחכה בשיחת הייעוץ.", "title": "התקבלה תשובה לשאלה שלך"}, "ru": {"body": "Откройте консультацию, чтобы прочитать ответ.", "title": "Ответ эксперта"}}', '2027-01-07 10:00:00+00', NULL),
	('767a5244-7044-42df-8b65-cd6157c32f2a', '2ca77908-b34a-4978-923f-19475d8934b4', 'b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'missedDose', 'dose.missed:c17af689-0e0c-5084-bdfe-f4978e8b6c61', NULL, '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "لم تُسجَّل جرعة الساعة 21:00. يُرجى السؤال قبل إعطائها.", "title": "جرعة فائتة"}, "en": {"body": "A dose due at 21:00 was not recorded. Ask before giving it.", "title": "Missed dose"}, "he": {"body": "מנה של 21:00 לא נרשמה. יש לברר לפני המתן.", "title": "מנה הוחמצה"}, "ru": {"body": "Приём в 21:00 не отмечен. Уточните, прежде чем давать лекарство.", "title": "Приём не отмечен"}}', '2027-01-08 10:00:00+00', NULL),
	('f9f0872f-83b9-4fab-b8d7-ae5fa6951add', '34ea77d0-69be-4ea4-9271-5f617eeab750', 'b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'missedDose', 'dose.missed:c17af689-0e0c-5084-bdfe-f4978e8b6c61', NULL, '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "لم تُسجَّل جرعة الساعة 21:00. يُرجى السؤال قبل إعطائها.", "title": "جرعة فائتة"}, "en": {"body": "A dose due at 21:00 was not recorded. Ask before giving it.", "title": "Missed dose"}, "he": {"body": "מנה של 21:00 לא נרשמה. יש לברר לפני המתן.", "title": "מנה הוחמצה"}, "ru": {"body": "Приём в 21:00 не отмечен. Уточните, прежде чем давать лекарство.", "title": "Приём не отмечен"}}', '2027-01-08 10:00:00+00', NULL),
	('fcee2907-a878-44db-ad58-594c3230b802', '2ca77908-b34a-4978-923f-19475d8934b4', 'b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'documentExpiry', 'document-expiry:d034f7f5-6279-46a1-8502-10c16231de2b:visa:2027-02-06:60', NULL, '{admin}', '/caregivers/d034f7f5-6279-46a1-8502-10c16231de2b', '{"ar": {"body": "التفاصيل عمّا يلزم تجديده في مارفا.", "title": "وثيقة توظيف تنتهي صلاحيتها قريبًا"}, "en": {"body": "Open Marva to see which one to renew.", "title": "A caregiver’s document expires soon"}, "he": {"body": "במרווה אפשר לראות מה צריך לחדש.", "title": "תוקף של מסמך העסקה עומד לפוג"}, "ru": {"body": "Откройте Марву и посмотрите, что продлить.", "title": "Скоро истекает документ сиделки"}}', '2027-01-08 10:00:00+00', NULL);
INSERT INTO public.payslips VALUES
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'payslip', 'c56948df-d022-4c1b-9162-d58ac7c1e8a5', 69, NULL, false, '{"id": "c56948df-d022-4c1b-9162-d58ac7c1e8a5", "net": 330.85, "gross": 367.61, "hours": {"holiday": 0, "regular": 10.5, "restDay": 0}, "lines": [{"kind": "regular", "rate": 35.01, "unit": "minute", "amount": 367.61, "quantity": 630}], "month": "2027-01", "state": "final", "terms": {"payType": "hourly", "baseRate": 35.01, "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "employeeDeductPct": 10}, "basePay": null, "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "setAside": 0, "workTime": {"minutes": {"holiday": 0, "regular": 630, "restDay": 0}, "leaveDays": 0, "premiumDays": null}, "amountDue": 280.85, "createdAt": "2027-01-07T10:00:00.000Z", "totalCost": 393.34, "employerSs": 25.73, "adjustments": [{"kind": "advance", "label": "Advance", "amount": 50}], "caregiverId": "d034f7f5-6279-46a1-8502-10c16231de2b", "finalizedAt": "2027-01-07T10:00:00.000Z", "finalizedBy": "2ca77908-b34a-4978-923f-19475d8934b4", "patientName": "Rivka Levi", "leaveBalance": 13, "supersedesId": null, "caregiverName": "Maria Santos", "employeeDeduct": 36.76}');
INSERT INTO public.purchases VALUES
	('bb6081c9-b102-4ac5-8f87-9511455062bc', 'expert_conversation', '2ca77908-b34a-4978-923f-19475d8934b4', '2027-01-07 10:00:00+00');
INSERT INTO public.rate_limits VALUES
	('join-by-user:34ea77d0-69be-4ea4-9271-5f617eeab750', 0, 1799365850780),
	('join-by-user:2c2c5ac9-1395-4ebc-89e7-0d396cf4f033', 0, 1799365851371),
	('join-by-address:127.0.0.1', 0, 1799365850785),
	('join-by-user:ca41fbd6-4af2-424c-bc18-e2fabd8c800c', 0, 1799365851678),
	('receipt-upload:2ca77908-b34a-4978-923f-19475d8934b4', 1, 1799365555238),
	('sign-in:127.0.0.1', 0, 1799365010373);
INSERT INTO public.receipt_files VALUES
	('435450de-e5c4-4fc5-8762-d2857990197d.jpg', 'b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'c23a9dcf-c8ef-4119-a2bb-8476619dab73', NULL);
INSERT INTO public.sessions VALUES
	('6fbd2507-bce8-4e70-a35c-d60a3de0bb73', '2ca77908-b34a-4978-923f-19475d8934b4', '2027-02-06 10:00:00.268+00'),
	('5128af92-fe11-460f-9f70-7feab2bbf8ff', '34ea77d0-69be-4ea4-9271-5f617eeab750', '2027-02-06 10:00:00.591+00'),
	('b68d81e7-2cf1-48d1-b717-e80b04a60a91', '2c2c5ac9-1395-4ebc-89e7-0d396cf4f033', '2027-02-06 10:00:01.146+00'),
	('8e20083c-2d5c-40b3-ac65-86f987ea28fd', 'ca41fbd6-4af2-424c-bc18-e2fabd8c800c', '2027-02-06 10:00:01.483+00'),
	('23a1f3f6-ffb9-421a-ae56-c5d420e645a0', '5efc104e-70dc-4810-b935-7a9d2783fdb0', '2027-02-06 10:00:00+00');
INSERT INTO public.shifts VALUES
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'shift', '050142c7-ed38-43b3-a885-5883379afc55', 60, '2027-01-06T23:00:00.000Z', false, '{"id": "050142c7-ed38-43b3-a885-5883379afc55", "end": "2027-01-07T06:30:00.000Z", "kind": "regular", "note": null, "start": "2027-01-06T23:00:00.000Z", "state": "approved", "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "loggedAt": "2027-01-07T10:00:00.000Z", "loggedBy": "2ca77908-b34a-4978-923f-19475d8934b4", "revision": 1, "leaveDates": [], "reviewedAt": "2027-01-07T10:00:00.000Z", "reviewedBy": "2ca77908-b34a-4978-923f-19475d8934b4", "caregiverId": "d034f7f5-6279-46a1-8502-10c16231de2b"}'),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'shift', 'e448f55e-e878-4449-99cf-5360b353b2ab', 63, '2027-01-07T07:00:00.000Z', false, '{"id": "e448f55e-e878-4449-99cf-5360b353b2ab", "end": "2027-01-07T10:00:00.000Z", "kind": "regular", "note": null, "start": "2027-01-07T07:00:00.000Z", "state": "approved", "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "loggedAt": "2027-01-07T10:00:00.000Z", "loggedBy": "2ca77908-b34a-4978-923f-19475d8934b4", "revision": 2, "leaveDates": [], "reviewedAt": "2027-01-07T10:00:00.000Z", "reviewedBy": "2ca77908-b34a-4978-923f-19475d8934b4", "caregiverId": "d034f7f5-6279-46a1-8502-10c16231de2b"}');
INSERT INTO public.task_instances VALUES
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'taskInstance', 'f42ec501-6250-5687-a9ac-95951226ed53', 44, '2027-01-07', false, '{"id": "f42ec501-6250-5687-a9ac-95951226ed53", "date": "2027-01-07", "note": null, "time": null, "state": "done", "title": "Walk", "doneAt": "2027-01-07T10:00:00.000Z", "doneBy": "2ca77908-b34a-4978-923f-19475d8934b4", "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "createdBy": null, "assigneeId": null, "templateId": "976da779-0afe-4237-8251-55a5ea96b14c"}'),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'taskInstance', 'ea0a54c3-da14-4982-904d-a393a99e972f', 51, '2027-01-07', false, '{"id": "ea0a54c3-da14-4982-904d-a393a99e972f", "date": "2027-01-07", "note": null, "time": null, "state": "open", "title": "Buy gloves", "doneAt": null, "doneBy": null, "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "createdBy": "2ca77908-b34a-4978-923f-19475d8934b4", "assigneeId": "2ca77908-b34a-4978-923f-19475d8934b4", "templateId": null}');
INSERT INTO public.task_templates VALUES
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'taskTemplate', '976da779-0afe-4237-8251-55a5ea96b14c', 47, NULL, false, '{"id": "976da779-0afe-4237-8251-55a5ea96b14c", "time": "17:00", "title": "Walk", "active": true, "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "assigneeId": null, "repeatDays": [0, 1, 2, 3, 4, 5, 6], "effectiveFrom": "2027-01-08", "previousRevisions": [{"time": null, "title": "Walk", "active": true, "assigneeId": null, "repeatDays": [0, 1, 2, 3, 4, 5, 6], "effectiveFrom": "2027-01-07"}]}');
INSERT INTO public.users VALUES
	('2ca77908-b34a-4978-923f-19475d8934b4', 'google:f3f8fe89-aab0-4a1d-b49c-82a959b33db1', 'Dana Levi', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.208+00'),
	('34ea77d0-69be-4ea4-9271-5f617eeab750', 'google:3badac44-23e6-401e-94ba-0dfcec5cb355', 'Yossi Levi', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.57+00'),
	('2c2c5ac9-1395-4ebc-89e7-0d396cf4f033', 'google:fe4734a9-fbea-41fa-9e4f-f731462c4a8e', 'Maria Santos', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.988+00'),
	('ca41fbd6-4af2-424c-bc18-e2fabd8c800c', 'google:65a0019b-7ce9-4543-be04-14c4d2b56bee', 'Samira Haddad', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:01.436+00'),
	('5efc104e-70dc-4810-b935-7a9d2783fdb0', 'google:fc554129-8fdb-4510-a18c-b6969db1a7bd', 'Yael Mor', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00+00');
INSERT INTO public.vital_readings VALUES
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'vital', '11cde6db-86bc-5b8f-a2b9-82881bfb3e08', 10, '2027-01-07T10:00:00.000Z', false, '{"id": "11cde6db-86bc-5b8f-a2b9-82881bfb3e08", "note": null, "type": "pulse", "unit": "bpm", "byUser": "2ca77908-b34a-4978-923f-19475d8934b4", "value1": 71, "value2": null, "takenAt": "2027-01-07T10:00:00.000Z", "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "correctedAt": null, "correctedBy": null, "mealContext": null}'),
	('b5a2ef5f-3750-4ed8-a3aa-7085893bc947', 'vital', 'd86e9a23-cfcb-448d-b92f-49885ecfd508', 13, '2027-01-07T10:00:00.000Z', false, '{"id": "d86e9a23-cfcb-448d-b92f-49885ecfd508", "note": null, "type": "bp", "unit": "mmHg", "byUser": "2ca77908-b34a-4978-923f-19475d8934b4", "value1": 131, "value2": 84, "takenAt": "2027-01-07T10:00:00.000Z", "circleId": "b5a2ef5f-3750-4ed8-a3aa-7085893bc947", "correctedAt": "2027-01-07T10:00:00.000Z", "correctedBy": "2ca77908-b34a-4978-923f-19475d8934b4", "mealContext": null}');
SELECT pg_catalog.setval('public.socket_io_attachments_id_seq', 1, false);
ALTER TABLE ONLY public.calendar_feeds
    ADD CONSTRAINT calendar_feeds_circle_id_user_id_key UNIQUE (circle_id, user_id);
ALTER TABLE ONLY public.calendar_feeds
    ADD CONSTRAINT calendar_feeds_pkey PRIMARY KEY (token);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_pkey PRIMARY KEY (circle_id, id, type);
ALTER TABLE ONLY public.calendar_settings
    ADD CONSTRAINT calendar_settings_pkey PRIMARY KEY (circle_id, id, type);
ALTER TABLE ONLY public.caregiver_profiles
    ADD CONSTRAINT caregiver_profiles_pkey PRIMARY KEY (circle_id, id, type);
ALTER TABLE ONLY public.caregivers
    ADD CONSTRAINT caregivers_pkey PRIMARY KEY (circle_id, id, type);
ALTER TABLE ONLY public.chat_credits
    ADD CONSTRAINT chat_credits_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.chat_messages
    ADD CONSTRAINT chat_messages_pkey PRIMARY KEY (session_id, sequence);
ALTER TABLE ONLY public.chat_messages
    ADD CONSTRAINT chat_messages_session_id_id_key UNIQUE (session_id, id);
ALTER TABLE ONLY public.chat_sessions
    ADD CONSTRAINT chat_sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.circle_profiles
    ADD CONSTRAINT circle_profiles_pkey PRIMARY KEY (circle_id, id, type);
ALTER TABLE ONLY public.circles
    ADD CONSTRAINT circles_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.commits
    ADD CONSTRAINT commits_idempotency_key_user_id_circle_id_key UNIQUE (idempotency_key, user_id, circle_id);
ALTER TABLE ONLY public.commits
    ADD CONSTRAINT commits_pkey PRIMARY KEY (circle_id, version);
ALTER TABLE ONLY public.dose_checks
    ADD CONSTRAINT dose_checks_pkey PRIMARY KEY (circle_id);
ALTER TABLE ONLY public.dose_events
    ADD CONSTRAINT dose_events_pkey PRIMARY KEY (circle_id, id, type);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_pkey PRIMARY KEY (circle_id, id, type);
ALTER TABLE ONLY public.expenses
    ADD CONSTRAINT expenses_pkey PRIMARY KEY (circle_id, id, type);
ALTER TABLE ONLY public.experts
    ADD CONSTRAINT experts_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.grant_revocations
    ADD CONSTRAINT grant_revocations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.invites
    ADD CONSTRAINT invites_circle_id_role_key UNIQUE (circle_id, role);
ALTER TABLE ONLY public.invites
    ADD CONSTRAINT invites_pkey PRIMARY KEY (code);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.medications
    ADD CONSTRAINT medications_pkey PRIMARY KEY (circle_id, id, type);
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_pkey PRIMARY KEY (circle_id, id, type);
ALTER TABLE ONLY public.notes
    ADD CONSTRAINT notes_pkey PRIMARY KEY (circle_id, id, type);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_circle_id_deduplication_key_user_id_key UNIQUE NULLS NOT DISTINCT (circle_id, deduplication_key, user_id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payslips
    ADD CONSTRAINT payslips_pkey PRIMARY KEY (circle_id, id, type);
ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.receipt_files
    ADD CONSTRAINT receipt_files_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT shifts_pkey PRIMARY KEY (circle_id, id, type);
ALTER TABLE ONLY public.socket_io_attachments
    ADD CONSTRAINT socket_io_attachments_id_key UNIQUE (id);
ALTER TABLE ONLY public.task_instances
    ADD CONSTRAINT task_instances_pkey PRIMARY KEY (circle_id, id, type);
ALTER TABLE ONLY public.task_templates
    ADD CONSTRAINT task_templates_pkey PRIMARY KEY (circle_id, id, type);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_auth_subject_key UNIQUE (auth_subject);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.vital_readings
    ADD CONSTRAINT vital_readings_pkey PRIMARY KEY (circle_id, id, type);
CREATE INDEX calendar_feeds_user_id_idx ON public.calendar_feeds USING btree (user_id);
CREATE INDEX records_circle_id_sort_key_idx ON ONLY public.records USING btree (circle_id, sort_key);
CREATE INDEX calendar_settings_circle_id_sort_key_idx ON public.calendar_settings USING btree (circle_id, sort_key);
CREATE INDEX records_circle_id_version_idx ON ONLY public.records USING btree (circle_id, version);
CREATE INDEX calendar_settings_circle_id_version_idx ON public.calendar_settings USING btree (circle_id, version);
CREATE INDEX caregiver_profiles_circle_id_sort_key_idx ON public.caregiver_profiles USING btree (circle_id, sort_key);
CREATE INDEX caregiver_profiles_circle_id_version_idx ON public.caregiver_profiles USING btree (circle_id, version);
CREATE INDEX caregivers_circle_id_sort_key_idx ON public.caregivers USING btree (circle_id, sort_key);
CREATE INDEX caregivers_circle_id_version_idx ON public.caregivers USING btree (circle_id, version);
CREATE INDEX caregivers_expr_idx ON public.caregivers USING btree (((data ->> 'documentCheckAt'::text)) COLLATE "C") WHERE (NOT is_deleted);
CREATE INDEX chat_messages_expert_id_idx ON public.chat_messages USING btree (expert_id);
CREATE INDEX chat_sessions_circle_id_idx ON public.chat_sessions USING btree (circle_id);
CREATE INDEX chat_sessions_expert_id_opened_at_id_idx ON public.chat_sessions USING btree (expert_id, opened_at, id);
CREATE INDEX chat_sessions_expert_id_opened_at_id_idx1 ON public.chat_sessions USING btree (expert_id, opened_at, id) WHERE (closed_at IS NULL);
CREATE INDEX chat_sessions_user_id_opened_at_id_idx ON public.chat_sessions USING btree (user_id, opened_at, id);
CREATE INDEX circle_profiles_circle_id_sort_key_idx ON public.circle_profiles USING btree (circle_id, sort_key);
CREATE INDEX circle_profiles_circle_id_version_idx ON public.circle_profiles USING btree (circle_id, version);
CREATE INDEX dose_checks_due_at_idx ON public.dose_checks USING btree (due_at);
CREATE INDEX dose_events_circle_id_sort_key_idx ON public.dose_events USING btree (circle_id, sort_key);
CREATE INDEX dose_events_circle_id_version_idx ON public.dose_events USING btree (circle_id, version);
CREATE INDEX events_circle_id_sort_key_idx ON public.events USING btree (circle_id, sort_key);
CREATE INDEX events_circle_id_version_idx ON public.events USING btree (circle_id, version);
CREATE INDEX expenses_circle_id_sort_key_idx ON public.expenses USING btree (circle_id, sort_key);
CREATE INDEX expenses_circle_id_version_idx ON public.expenses USING btree (circle_id, version);
CREATE INDEX medications_circle_id_sort_key_idx ON public.medications USING btree (circle_id, sort_key);
CREATE INDEX medications_circle_id_version_idx ON public.medications USING btree (circle_id, version);
CREATE INDEX members_circle_id_sort_key_idx ON public.members USING btree (circle_id, sort_key);
CREATE INDEX members_circle_id_version_idx ON public.members USING btree (circle_id, version);
CREATE INDEX members_id_idx ON public.members USING btree (id);
CREATE INDEX notes_circle_id_sort_key_idx ON public.notes USING btree (circle_id, sort_key);
CREATE INDEX notes_circle_id_version_idx ON public.notes USING btree (circle_id, version);
CREATE INDEX notifications_created_at_idx ON public.notifications USING btree (created_at);
CREATE INDEX notifications_user_id_created_at_idx ON public.notifications USING btree (user_id, created_at);
CREATE INDEX payslips_circle_id_sort_key_idx ON public.payslips USING btree (circle_id, sort_key);
CREATE INDEX payslips_circle_id_version_idx ON public.payslips USING btree (circle_id, version);
CREATE INDEX purchases_user_id_idx ON public.purchases USING btree (user_id);
CREATE INDEX receipt_files_circle_id_expense_id_idx ON public.receipt_files USING btree (circle_id, expense_id);
CREATE INDEX sessions_expires_at_idx ON public.sessions USING btree (expires_at);
CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);
CREATE INDEX shifts_circle_id_expr_idx ON public.shifts USING btree (circle_id, ((data ->> 'kind'::text))) WHERE (NOT is_deleted);
CREATE INDEX shifts_circle_id_sort_key_idx ON public.shifts USING btree (circle_id, sort_key);
CREATE INDEX shifts_circle_id_version_idx ON public.shifts USING btree (circle_id, version);
CREATE UNIQUE INDEX shifts_one_running ON public.shifts USING btree (circle_id, ((data ->> 'caregiverId'::text))) WHERE (((data ->> 'end'::text) IS NULL) AND (NOT is_deleted));
CREATE INDEX task_instances_circle_id_sort_key_idx ON public.task_instances USING btree (circle_id, sort_key);
CREATE INDEX task_instances_circle_id_version_idx ON public.task_instances USING btree (circle_id, version);
CREATE INDEX task_templates_circle_id_sort_key_idx ON public.task_templates USING btree (circle_id, sort_key);
CREATE INDEX task_templates_circle_id_version_idx ON public.task_templates USING btree (circle_id, version);
CREATE INDEX vital_readings_circle_id_expr_sort_key_idx ON public.vital_readings USING btree (circle_id, ((data ->> 'type'::text)), sort_key) WHERE (NOT is_deleted);
CREATE INDEX vital_readings_circle_id_sort_key_idx ON public.vital_readings USING btree (circle_id, sort_key);
CREATE INDEX vital_readings_circle_id_version_idx ON public.vital_readings USING btree (circle_id, version);
ALTER INDEX public.records_circle_id_sort_key_idx ATTACH PARTITION public.calendar_settings_circle_id_sort_key_idx;
ALTER INDEX public.records_circle_id_version_idx ATTACH PARTITION public.calendar_settings_circle_id_version_idx;
ALTER INDEX public.records_pkey ATTACH PARTITION public.calendar_settings_pkey;
ALTER INDEX public.records_circle_id_sort_key_idx ATTACH PARTITION public.caregiver_profiles_circle_id_sort_key_idx;
ALTER INDEX public.records_circle_id_version_idx ATTACH PARTITION public.caregiver_profiles_circle_id_version_idx;
ALTER INDEX public.records_pkey ATTACH PARTITION public.caregiver_profiles_pkey;
ALTER INDEX public.records_circle_id_sort_key_idx ATTACH PARTITION public.caregivers_circle_id_sort_key_idx;
ALTER INDEX public.records_circle_id_version_idx ATTACH PARTITION public.caregivers_circle_id_version_idx;
ALTER INDEX public.records_pkey ATTACH PARTITION public.caregivers_pkey;
ALTER INDEX public.records_circle_id_sort_key_idx ATTACH PARTITION public.circle_profiles_circle_id_sort_key_idx;
ALTER INDEX public.records_circle_id_version_idx ATTACH PARTITION public.circle_profiles_circle_id_version_idx;
ALTER INDEX public.records_pkey ATTACH PARTITION public.circle_profiles_pkey;
ALTER INDEX public.records_circle_id_sort_key_idx ATTACH PARTITION public.dose_events_circle_id_sort_key_idx;
ALTER INDEX public.records_circle_id_version_idx ATTACH PARTITION public.dose_events_circle_id_version_idx;
ALTER INDEX public.records_pkey ATTACH PARTITION public.dose_events_pkey;
ALTER INDEX public.records_circle_id_sort_key_idx ATTACH PARTITION public.events_circle_id_sort_key_idx;
ALTER INDEX public.records_circle_id_version_idx ATTACH PARTITION public.events_circle_id_version_idx;
ALTER INDEX public.records_pkey ATTACH PARTITION public.events_pkey;
ALTER INDEX public.records_circle_id_sort_key_idx ATTACH PARTITION public.expenses_circle_id_sort_key_idx;
ALTER INDEX public.records_circle_id_version_idx ATTACH PARTITION public.expenses_circle_id_version_idx;
ALTER INDEX public.records_pkey ATTACH PARTITION public.expenses_pkey;
ALTER INDEX public.records_circle_id_sort_key_idx ATTACH PARTITION public.medications_circle_id_sort_key_idx;
ALTER INDEX public.records_circle_id_version_idx ATTACH PARTITION public.medications_circle_id_version_idx;
ALTER INDEX public.records_pkey ATTACH PARTITION public.medications_pkey;
ALTER INDEX public.records_circle_id_sort_key_idx ATTACH PARTITION public.members_circle_id_sort_key_idx;
ALTER INDEX public.records_circle_id_version_idx ATTACH PARTITION public.members_circle_id_version_idx;
ALTER INDEX public.records_pkey ATTACH PARTITION public.members_pkey;
ALTER INDEX public.records_circle_id_sort_key_idx ATTACH PARTITION public.notes_circle_id_sort_key_idx;
ALTER INDEX public.records_circle_id_version_idx ATTACH PARTITION public.notes_circle_id_version_idx;
ALTER INDEX public.records_pkey ATTACH PARTITION public.notes_pkey;
ALTER INDEX public.records_circle_id_sort_key_idx ATTACH PARTITION public.payslips_circle_id_sort_key_idx;
ALTER INDEX public.records_circle_id_version_idx ATTACH PARTITION public.payslips_circle_id_version_idx;
ALTER INDEX public.records_pkey ATTACH PARTITION public.payslips_pkey;
ALTER INDEX public.records_circle_id_sort_key_idx ATTACH PARTITION public.shifts_circle_id_sort_key_idx;
ALTER INDEX public.records_circle_id_version_idx ATTACH PARTITION public.shifts_circle_id_version_idx;
ALTER INDEX public.records_pkey ATTACH PARTITION public.shifts_pkey;
ALTER INDEX public.records_circle_id_sort_key_idx ATTACH PARTITION public.task_instances_circle_id_sort_key_idx;
ALTER INDEX public.records_circle_id_version_idx ATTACH PARTITION public.task_instances_circle_id_version_idx;
ALTER INDEX public.records_pkey ATTACH PARTITION public.task_instances_pkey;
ALTER INDEX public.records_circle_id_sort_key_idx ATTACH PARTITION public.task_templates_circle_id_sort_key_idx;
ALTER INDEX public.records_circle_id_version_idx ATTACH PARTITION public.task_templates_circle_id_version_idx;
ALTER INDEX public.records_pkey ATTACH PARTITION public.task_templates_pkey;
ALTER INDEX public.records_circle_id_sort_key_idx ATTACH PARTITION public.vital_readings_circle_id_sort_key_idx;
ALTER INDEX public.records_circle_id_version_idx ATTACH PARTITION public.vital_readings_circle_id_version_idx;
ALTER INDEX public.records_pkey ATTACH PARTITION public.vital_readings_pkey;
CREATE TRIGGER payslips_final_lock BEFORE DELETE OR UPDATE ON public.payslips FOR EACH ROW WHEN (((old.data ->> 'state'::text) = 'final'::text)) EXECUTE FUNCTION public.refuse_final_payslip_change();
ALTER TABLE ONLY public.calendar_feeds
    ADD CONSTRAINT calendar_feeds_circle_id_fkey FOREIGN KEY (circle_id) REFERENCES public.circles(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.calendar_feeds
    ADD CONSTRAINT calendar_feeds_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.chat_credits
    ADD CONSTRAINT chat_credits_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.chat_messages
    ADD CONSTRAINT chat_messages_expert_id_fkey FOREIGN KEY (expert_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.chat_messages
    ADD CONSTRAINT chat_messages_session_id_fkey FOREIGN KEY (session_id) REFERENCES public.chat_sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.chat_sessions
    ADD CONSTRAINT chat_sessions_circle_id_fkey FOREIGN KEY (circle_id) REFERENCES public.circles(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.chat_sessions
    ADD CONSTRAINT chat_sessions_expert_id_fkey FOREIGN KEY (expert_id) REFERENCES public.experts(user_id) ON DELETE SET NULL;
ALTER TABLE ONLY public.chat_sessions
    ADD CONSTRAINT chat_sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.commits
    ADD CONSTRAINT commits_circle_id_fkey FOREIGN KEY (circle_id) REFERENCES public.circles(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.dose_checks
    ADD CONSTRAINT dose_checks_circle_id_fkey FOREIGN KEY (circle_id) REFERENCES public.circles(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.experts
    ADD CONSTRAINT experts_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.invites
    ADD CONSTRAINT invites_circle_id_fkey FOREIGN KEY (circle_id) REFERENCES public.circles(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_circle_id_fkey FOREIGN KEY (circle_id) REFERENCES public.circles(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.receipt_files
    ADD CONSTRAINT receipt_files_circle_id_fkey FOREIGN KEY (circle_id) REFERENCES public.circles(id) ON DELETE SET NULL;
ALTER TABLE public.records
    ADD CONSTRAINT records_circle_id_fkey FOREIGN KEY (circle_id) REFERENCES public.circles(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
