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
    CONSTRAINT caregiver_profiles_no_pay_terms CHECK ((((data - '{id,circleId,name,restWeekday,active,startDate,endDate,leaveDaysPerYear,priorLeaveDays}'::text[]) = '{}'::jsonb) IS TRUE))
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
    CONSTRAINT caregivers_percentages CHECK (((((((data -> 'employeeDeductPct'::text))::numeric >= (0)::numeric) AND (((data -> 'employeeDeductPct'::text))::numeric <= (100)::numeric)) AND ((COALESCE(((data ->> 'employerSsPct'::text))::numeric, (0)::numeric) >= (0)::numeric) AND (COALESCE(((data ->> 'employerSsPct'::text))::numeric, (0)::numeric) <= (100)::numeric))) IS TRUE)),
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
CREATE TABLE public.deleted_medications (
    circle_id uuid NOT NULL,
    type text NOT NULL COLLATE pg_catalog."C",
    id uuid NOT NULL,
    version integer NOT NULL,
    sort_key text COLLATE pg_catalog."C",
    is_deleted boolean NOT NULL,
    data jsonb NOT NULL,
    CONSTRAINT deleted_medications_actor CHECK ((((data ->> 'deletedBy'::text) IS NOT NULL) IS TRUE))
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
ALTER TABLE ONLY public.records ATTACH PARTITION public.deleted_medications FOR VALUES IN ('deletedMedication');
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
	('JNBS1wSP8Jpz_I_PC-ebXuf0Oq2ty2rPXP8B8NEVs7o', '77182df1-4028-4eae-91e5-bbe17cfc5f18', '96fe67f7-e54b-44e1-b36e-7528dd740b04');
INSERT INTO public.calendar_settings VALUES
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'calendarSettings', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 30, NULL, false, '{"id": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "holidayTraditions": []}');
INSERT INTO public.caregiver_profiles VALUES
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'caregiverProfile', '8c477fb8-e146-4f83-8ba7-9c8b3866129c', 55, NULL, false, '{"id": "8c477fb8-e146-4f83-8ba7-9c8b3866129c", "name": "Maria Santos", "active": true, "endDate": null, "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "startDate": "2026-01-01", "restWeekday": 6, "priorLeaveDays": null, "leaveDaysPerYear": null}'),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'caregiverProfile', '01aa2a29-92ba-4809-9f9b-305d61029540', 57, NULL, true, '{"id": "01aa2a29-92ba-4809-9f9b-305d61029540", "name": "Maria Santos", "active": true, "endDate": null, "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "startDate": "2026-01-01", "restWeekday": 6, "priorLeaveDays": null, "leaveDaysPerYear": null}');
INSERT INTO public.caregivers VALUES
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'caregiver', '01aa2a29-92ba-4809-9f9b-305d61029540', 57, NULL, true, '{"id": "01aa2a29-92ba-4809-9f9b-305d61029540", "name": "Maria Santos", "active": true, "origin": "foreign", "userId": null, "endDate": null, "payType": "hourly", "baseRate": 40, "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "createdAt": "2027-01-07T10:00:00.000Z", "editorIds": {}, "startDate": "2026-01-01", "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "payslipLocale": null, "priorLeaveDays": null, "visaExpiryDate": null, "documentCheckAt": null, "holidaysPerYear": null, "leaveDaysPerYear": 12, "permitExpiryDate": null, "employeeDeductPct": 10, "insuranceExpiryDate": null}'),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'caregiver', '8c477fb8-e146-4f83-8ba7-9c8b3866129c', 79, NULL, false, '{"id": "8c477fb8-e146-4f83-8ba7-9c8b3866129c", "name": "Maria Santos", "active": true, "origin": "foreign", "userId": null, "endDate": null, "payType": "hourly", "baseRate": 35.01, "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "createdAt": "2027-01-07T10:00:00.000Z", "editorIds": {"baseRate": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "visaExpiryDate": "96fe67f7-e54b-44e1-b36e-7528dd740b04"}, "startDate": "2026-01-01", "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "payslipLocale": null, "priorLeaveDays": null, "visaExpiryDate": "2027-02-06", "documentCheckAt": "2027-01-23T06:00:00.000Z", "holidaysPerYear": null, "leaveDaysPerYear": 12, "permitExpiryDate": null, "employeeDeductPct": 10, "insuranceExpiryDate": null}');
INSERT INTO public.chat_credits VALUES
	('96fe67f7-e54b-44e1-b36e-7528dd740b04', 0, '862e5245-a8eb-4058-a61a-3bb4afd16abb');
INSERT INTO public.chat_messages VALUES
	('588bb24c-0b5d-4fa0-b4c2-9e5680c845c3', 1, '4cc35983-90a6-4e7e-99ba-286b13a61722', 'asker', NULL, 'שאלה', '{"profile": {"birthYear": 1941}}', '2027-01-07 10:00:00+00'),
	('588bb24c-0b5d-4fa0-b4c2-9e5680c845c3', 2, '76112f41-45a0-49aa-a201-d714717b4463', 'expert', 'ee2129c0-15fb-4a11-a765-0f985dfde537', 'Ответ', NULL, '2027-01-07 10:00:00+00');
INSERT INTO public.chat_sessions VALUES
	('588bb24c-0b5d-4fa0-b4c2-9e5680c845c3', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'ee2129c0-15fb-4a11-a765-0f985dfde537', 'labor', '2027-01-07 10:00:00+00', NULL, true, 2, 0, 0);
INSERT INTO public.circle_profiles VALUES
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'circle', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 9, NULL, false, '{"id": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "contacts": [{"id": "acd88578-292e-4001-97b0-11b1a01d812c", "name": "Clinic", "phone": "04-000-0117", "relation": null}], "timezone": "Asia/Jerusalem", "allergies": "Penicillin, noted on 2027-01-07", "birthYear": null, "createdBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "conditions": "", "statusNote": "שלום مرحبا Привет 🌿 it''s \"quoted\"", "patientName": "Rivka Levi", "statusNoteAt": "2027-01-07T10:00:00.000Z", "statusNoteBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04"}');
INSERT INTO public.circles VALUES
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 79);
INSERT INTO public.commits VALUES
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 1, 1592797367, NULL, NULL, '[{"id": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "type": "circle"}, {"id": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "type": "member"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 2, 269791077, NULL, NULL, '[{"id": "41b45a66-dd3a-4f16-adb8-37c9ee11bec9", "type": "member"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 3, 2105658944, NULL, NULL, '[{"id": "5f916ac7-b726-4c4f-8800-f9929d883e6c", "type": "member"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 4, 85308871, NULL, NULL, '[{"id": "8b7d56b0-7cc3-4ef3-8201-8b4bbd4e9564", "type": "member"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 5, 229024313, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'be39e197-589b-44a1-9648-ba0bcf7f6217', '[{"id": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "type": "circle"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 6, 1926516965, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '8e93b056-fe84-4ab0-a7cb-498a7a16c0a5', '[{"id": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "type": "circle"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 7, 986810759, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'e1bab827-5b86-4cf9-85b1-33897db1864b', '[{"id": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "type": "circle"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 8, 451960366, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'eb4d4926-167b-468f-93b3-61b9f6a5f24b', '[{"id": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "type": "circle"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 9, 1564044101, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '332a91d3-af80-4642-9729-b17bb1c3f18e', '[{"id": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "type": "circle"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 10, 2066221441, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '88cbfb81-23c5-4443-8cf6-fe6d1605d385', '[{"id": "37ef2ed0-5fd1-4463-81ac-d7513cfd8d0a", "type": "vital"}, {"id": "b4db5012-01eb-59bc-8f62-7d40ec519144", "type": "vital"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 11, 2108750926, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '04aee217-8023-4fbd-aa2e-88b75ece8069', '[{"id": "37ef2ed0-5fd1-4463-81ac-d7513cfd8d0a", "type": "vital"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 12, 1644604561, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '1ee40d86-bad5-4e46-938b-e3cd11c51bfe', '[{"id": "37ef2ed0-5fd1-4463-81ac-d7513cfd8d0a", "type": "vital"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 13, 2113877480, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '043f9bb1-0cec-454e-bbda-0bbd177158dc', '[{"id": "37ef2ed0-5fd1-4463-81ac-d7513cfd8d0a", "type": "vital"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 14, 854058894, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '1765cc05-4e6b-4664-97ee-65dbcf61de62', '[{"id": "cad0bc46-8da4-4ef5-8bec-68557c7e239f", "type": "note"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 15, 1750393332, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'b76345f7-b92f-4a45-a490-198cef6d5d29', '[{"id": "cad0bc46-8da4-4ef5-8bec-68557c7e239f", "type": "note"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 16, 146983382, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'de44e5ec-7e9e-4f39-b76a-b3e377fb4ced', '[{"id": "cad0bc46-8da4-4ef5-8bec-68557c7e239f", "type": "note"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 17, 1313472721, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'fd1c42ad-1265-456d-83ab-dcff38612cbd', '[{"id": "cad0bc46-8da4-4ef5-8bec-68557c7e239f", "type": "note"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 18, 1185408255, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'f89614a5-027e-4bcf-8f97-a637a65d9235', '[{"id": "48a2d260-1211-4c4f-b17f-687805c67703", "type": "event"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 19, 730186549, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '6a5833a9-6913-4cc9-aa51-ba33e22b1618', '[{"id": "48a2d260-1211-4c4f-b17f-687805c67703", "type": "event"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 20, 693494224, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'c2e2a7c8-bf50-4c5f-89bf-30a25f943d7a', '[{"id": "48a2d260-1211-4c4f-b17f-687805c67703", "type": "event"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 21, 163556216, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '461fb32c-ef36-4bfd-b345-7a8ae3ad9d7d', '[{"id": "48a2d260-1211-4c4f-b17f-687805c67703", "type": "event"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 22, 1730633614, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'fe927772-5300-46e9-8bbd-ab6291f5415e', '[{"id": "48a2d260-1211-4c4f-b17f-687805c67703", "type": "event"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 23, 460175073, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'a62ab037-15fb-4a4f-af99-0160d989559f', '[{"id": "48a2d260-1211-4c4f-b17f-687805c67703", "type": "event"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 24, 660733060, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '2d4ae312-3892-4d3e-bd59-f417a678fb0e', '[{"id": "48a2d260-1211-4c4f-b17f-687805c67703", "type": "event"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 25, 1281784918, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '4b21328c-97d8-4ed3-92f1-e4e718a89a94', '[{"id": "48a2d260-1211-4c4f-b17f-687805c67703", "type": "event"}, {"id": "cf187076-cc67-573b-829c-9be4103c7ad2", "type": "event"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 26, 1507246888, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '496852e3-1f19-4e5b-af91-dc0f6ee0d5be', '[{"id": "48a2d260-1211-4c4f-b17f-687805c67703", "type": "event"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 27, 668871851, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '365af919-6fd1-4d19-aa04-e4d72c2c796f', '[{"id": "48a2d260-1211-4c4f-b17f-687805c67703", "type": "event"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 28, 1468577542, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '3b09e86c-5c3f-46d3-ada1-b648c67fd4d6', '[{"id": "48a2d260-1211-4c4f-b17f-687805c67703", "type": "event"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 29, 216046239, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'ddd40f1f-edf0-4a73-b2a1-3512d4272a34', '[{"id": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "type": "calendarSettings"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 30, 655163366, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '456e62ea-d610-470e-9330-f0446cfb17e9', '[{"id": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "type": "calendarSettings"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 31, 44089291, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '0900f473-c8fd-415f-bbc0-12e758316107', '[{"id": "d743ce28-a63e-4ceb-bd45-25657766d731", "type": "medication"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 32, 1741513217, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '014d8992-afa5-4808-8f4a-1251fffd0b07', '[{"id": "cdddd6f8-215a-5746-bfc5-3f7688d2019f", "type": "doseEvent"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 33, 815410474, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '174ea913-145f-48b2-885e-aa95c21e232c', '[{"id": "cdddd6f8-215a-5746-bfc5-3f7688d2019f", "type": "doseEvent"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 34, 801381814, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'ef837562-ae51-4d65-a07b-e30d6b170997', '[{"id": "cdddd6f8-215a-5746-bfc5-3f7688d2019f", "type": "doseEvent"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 35, 643096338, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '0936cc63-1dc4-406a-9d96-f2d004b6ea8b', '[{"id": "cdddd6f8-215a-5746-bfc5-3f7688d2019f", "type": "doseEvent"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 36, 1809497958, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '86b874e4-0258-43a7-bbed-972d143e69a7', '[{"id": "26d72582-c2e8-5c99-b7d8-b15167e45eea", "type": "doseEvent"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 37, 809134276, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '5b38fe6b-3e17-4dc9-8f72-0107b9f18c9a', '[{"id": "d743ce28-a63e-4ceb-bd45-25657766d731", "type": "medication"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 38, 362615181, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '06c3370d-8bd6-4919-b8fa-ca7f78dc6aa6', '[{"id": "2bec3e4a-20fc-454a-97a5-95cd328adb26", "type": "medication"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 39, 24312424, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '9339301b-7ae8-4dba-b393-23989526d7d6', '[{"id": "5783b628-c781-40e7-9d6a-b2b1a80fd65e", "type": "doseEvent"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 40, 1680580915, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '994950fc-f3c8-4d77-8fdd-70eb5302620a', '[{"id": "2bec3e4a-20fc-454a-97a5-95cd328adb26", "type": "medication"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 41, 2042177058, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'a678823d-b39d-4c5a-8959-9c941f75e408', '[{"id": "2bec3e4a-20fc-454a-97a5-95cd328adb26", "type": "medication"}, {"id": "2bec3e4a-20fc-454a-97a5-95cd328adb26", "type": "deletedMedication"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 42, 1360396795, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '3358e23d-f557-41d4-b731-15b59a1bb769', '[{"id": "2bec3e4a-20fc-454a-97a5-95cd328adb26", "type": "medication"}, {"id": "2bec3e4a-20fc-454a-97a5-95cd328adb26", "type": "deletedMedication"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 43, 1527639562, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'e9bb97e3-73ab-4e73-ab59-d7fe8387014c', '[{"id": "dce5b910-ec0c-4df8-96ed-d58eca455272", "type": "medication"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 44, 1672892201, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '186075ae-576b-418d-b13e-bbfa118c5654', '[{"id": "dce5b910-ec0c-4df8-96ed-d58eca455272", "type": "medication"}, {"id": "dce5b910-ec0c-4df8-96ed-d58eca455272", "type": "deletedMedication"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 45, 1991213696, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '125a0a11-a720-40d6-a12d-35464a02a94b', '[{"id": "bfd775b3-524a-47a5-8584-8ba0effa9abc", "type": "taskTemplate"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 46, 115022022, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '7c48a6f4-f402-429e-bf8c-afa1b3e142a2', '[{"id": "fd15999c-22fe-524d-891d-3319a87f2a60", "type": "taskInstance"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 47, 309703237, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '5ccd9c26-ea72-4bcf-a5d2-ddda584df4b2', '[{"id": "bfd775b3-524a-47a5-8584-8ba0effa9abc", "type": "taskTemplate"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 48, 825045945, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '0836e3ae-b471-4c91-874c-53f323343117', '[{"id": "bfd775b3-524a-47a5-8584-8ba0effa9abc", "type": "taskTemplate"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 49, 1260420712, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '402a1fee-92f1-4064-b37a-2709899857ad', '[{"id": "bfd775b3-524a-47a5-8584-8ba0effa9abc", "type": "taskTemplate"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 50, 1080622750, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'e45b3cb9-1ac3-4356-9215-de2d781acbe1', '[{"id": "d9f552c6-5828-40b2-b662-dc2dd6806094", "type": "taskInstance"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 51, 1363124389, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '20b61cb6-2072-4f90-b13e-4c7e8dcaadf5', '[{"id": "d9f552c6-5828-40b2-b662-dc2dd6806094", "type": "taskInstance"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 52, 15476400, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'd8f8c2e6-f067-482b-98bf-e209b2a89e7f', '[{"id": "d9f552c6-5828-40b2-b662-dc2dd6806094", "type": "taskInstance"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 53, 2042485586, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '4279edc6-bd81-48f6-841a-5dfbc5767221', '[{"id": "d9f552c6-5828-40b2-b662-dc2dd6806094", "type": "taskInstance"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 54, 423480109, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'af7a677c-4ea9-4116-ac90-408f6410d982', '[{"id": "8c477fb8-e146-4f83-8ba7-9c8b3866129c", "type": "caregiver"}, {"id": "8c477fb8-e146-4f83-8ba7-9c8b3866129c", "type": "caregiverProfile"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 55, 243243212, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '0df79017-bb0e-47a6-8f71-ff6520b1b9f5', '[{"id": "8c477fb8-e146-4f83-8ba7-9c8b3866129c", "type": "caregiver"}, {"id": "8c477fb8-e146-4f83-8ba7-9c8b3866129c", "type": "caregiverProfile"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 56, 908777589, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '340d9240-f858-43fc-845c-51a6887bc18c', '[{"id": "01aa2a29-92ba-4809-9f9b-305d61029540", "type": "caregiver"}, {"id": "01aa2a29-92ba-4809-9f9b-305d61029540", "type": "caregiverProfile"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 57, 919312131, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'eacfd0a1-fed5-4252-a2c8-b211a0b18132', '[{"id": "01aa2a29-92ba-4809-9f9b-305d61029540", "type": "caregiver"}, {"id": "01aa2a29-92ba-4809-9f9b-305d61029540", "type": "caregiverProfile"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 65, 618942069, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '8f7266f6-06ef-44bc-bde5-8df079bf6fa2', '[{"id": "bacbba75-1659-46ad-a9eb-e9f14324e179", "type": "shift"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 66, 563433877, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'e99eb67e-9cab-4ccd-abc3-d8e71e163a76', '[{"id": "7c9a97e8-9861-415c-94d5-ebffed159d55", "type": "expense"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 73, 685131841, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '99df2c17-fe6e-44bc-929c-30bfa5536cd0', '[{"id": "2bffcd28-6c1c-4d3c-8eff-d24e8c1cf34f", "type": "expense"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 74, 2099778995, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'add9945c-f5ae-4234-84e8-b58db3e13618', '[{"id": "2bffcd28-6c1c-4d3c-8eff-d24e8c1cf34f", "type": "expense"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 79, 1186910423, NULL, NULL, '[{"id": "8c477fb8-e146-4f83-8ba7-9c8b3866129c", "type": "caregiver"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 58, 1393643592, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'fa99eb62-f65e-4685-9205-53b5c319ccb8', '[{"id": "27532fc4-d1d5-4b83-93a8-ed96e54f6394", "type": "shift"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 59, 2133235172, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'c494c638-5544-4d84-b18c-425e09511475', '[{"id": "27532fc4-d1d5-4b83-93a8-ed96e54f6394", "type": "shift"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 60, 770192629, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '1684bd95-070e-4307-bd49-85e945d4f224', '[{"id": "27532fc4-d1d5-4b83-93a8-ed96e54f6394", "type": "shift"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 61, 796567152, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'ee2fa037-9561-49f4-91ca-5a3cd873ea7e', '[{"id": "27532fc4-d1d5-4b83-93a8-ed96e54f6394", "type": "shift"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 62, 846176256, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '37a579cd-a33f-4b4d-8b45-ff5a084af4e7', '[{"id": "27532fc4-d1d5-4b83-93a8-ed96e54f6394", "type": "shift"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 63, 8548339, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '4c9c75b2-9270-4ce4-89b8-0942b6bde9ae', '[{"id": "bacbba75-1659-46ad-a9eb-e9f14324e179", "type": "shift"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 64, 1178291264, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'c161945d-ae35-485f-9ad1-f22cfe1fff72', '[{"id": "bacbba75-1659-46ad-a9eb-e9f14324e179", "type": "shift"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 67, 570000811, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '2a97f6c9-3766-4154-9845-447d139aeff5', '[{"id": "7c9a97e8-9861-415c-94d5-ebffed159d55", "type": "expense"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 68, 306202708, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '372e62f0-c528-4573-b260-edff0c177e53', '[{"id": "7c9a97e8-9861-415c-94d5-ebffed159d55", "type": "expense"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 69, 1352107604, '96fe67f7-e54b-44e1-b36e-7528dd740b04', 'bda3fd7a-7b53-47e1-8ba1-b67aca60ad98', '[{"id": "7c9a97e8-9861-415c-94d5-ebffed159d55", "type": "expense"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 70, 1606108574, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '583c1893-3e3a-4b19-a6bd-0da4ed4a1d9d', '[{"id": "d1a4f73b-815a-449c-bfad-d0372a47ccaf", "type": "payslip"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 71, 720074619, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '0cdf0d60-69ee-4cbe-af55-22b6b30aea87', '[{"id": "d1a4f73b-815a-449c-bfad-d0372a47ccaf", "type": "payslip"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 72, 956837422, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '6a80ca3f-5002-41c9-9dfe-d74526f39a1e', '[{"id": "cda76271-feba-55fa-8a62-053562398508", "type": "expense"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 75, 1560901097, '96fe67f7-e54b-44e1-b36e-7528dd740b04', '399271ec-23f6-4511-833b-5eb5a922c419', '[{"id": "8b7d56b0-7cc3-4ef3-8201-8b4bbd4e9564", "type": "member"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 76, 1936504035, '41b45a66-dd3a-4f16-adb8-37c9ee11bec9', '8f5c004a-a8f3-422c-8937-602fee603a7d', '[{"id": "2c5945ff-924d-468f-911e-b6cfc33200d5", "type": "expense"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 77, 1144426780, '41b45a66-dd3a-4f16-adb8-37c9ee11bec9', '7a6237bc-5b7b-4167-90d3-370c2c37ae25', '[{"id": "2c5945ff-924d-468f-911e-b6cfc33200d5", "type": "expense"}]', NULL),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 78, 531150179, NULL, NULL, '[{"id": "26d72582-c2e8-5c99-b7d8-b15167e45eea", "type": "doseEvent"}]', NULL);
INSERT INTO public.deleted_medications VALUES
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'deletedMedication', '2bec3e4a-20fc-454a-97a5-95cd328adb26', 42, '2027-01-07T10:00:00.000Z', true, '{"id": "2bec3e4a-20fc-454a-97a5-95cd328adb26", "name": "Paracetamol", "times": [], "active": false, "endDate": null, "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "doseText": "500 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "deletedAt": "2027-01-07T10:00:00.000Z", "deletedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "frequency": "asNeeded", "revisions": [{"times": [], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "asNeeded", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [{"id": "994950fc-f3c8-4d77-8fdd-70eb5302620a", "from": "2027-01-07T10:00:00.000Z", "until": null, "byUser": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "status": "paused", "resumedBy": null}], "previousVersions": []}'),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'deletedMedication', 'dce5b910-ec0c-4df8-96ed-d58eca455272', 44, '2027-01-07T10:00:00.000Z', false, '{"id": "dce5b910-ec0c-4df8-96ed-d58eca455272", "name": "Amlodipine", "times": ["20:00"], "active": true, "endDate": null, "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "doseText": "5 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "deletedAt": "2027-01-07T10:00:00.000Z", "deletedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "frequency": "daily", "revisions": [{"times": ["20:00"], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "daily", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [], "previousVersions": []}');
INSERT INTO public.dose_checks VALUES
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', '2027-01-08 11:30:00+00');
INSERT INTO public.dose_events VALUES
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'doseEvent', 'cdddd6f8-215a-5746-bfc5-3f7688d2019f', 35, '2027-01-07T10:30:00.000Z', false, '{"id": "cdddd6f8-215a-5746-bfc5-3f7688d2019f", "date": "2027-01-07", "name": "Ramipril", "note": null, "time": "12:30", "marks": [{"id": "014d8992-afa5-4808-8f4a-1251fffd0b07", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": "2027-01-07T10:00:00.000Z", "retractedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04"}, {"id": "ef837562-ae51-4d65-a07b-e30d6b170997", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": "2027-01-07T10:00:00.000Z", "retractedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04"}, {"id": "0936cc63-1dc4-406a-9d96-f2d004b6ea8b", "note": null, "state": "given", "actedAt": "2027-01-07T09:50:00.000Z", "actedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": null, "retractedBy": null}], "state": "given", "actedAt": "2027-01-07T09:50:00.000Z", "actedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "movedBy": null, "doseText": "5 mg", "isAlerted": false, "scheduledAt": "2027-01-07T10:30:00.000Z", "medicationId": "d743ce28-a63e-4ceb-bd45-25657766d731"}'),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'doseEvent', '5783b628-c781-40e7-9d6a-b2b1a80fd65e', 39, '2027-01-07T10:00:00.000Z', false, '{"id": "5783b628-c781-40e7-9d6a-b2b1a80fd65e", "date": "2027-01-07", "name": "Paracetamol", "note": null, "time": null, "marks": [{"id": "9339301b-7ae8-4dba-b393-23989526d7d6", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "doseText": "500 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": null, "retractedBy": null}], "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "movedBy": null, "doseText": "500 mg", "isAlerted": false, "scheduledAt": "2027-01-07T10:00:00.000Z", "medicationId": "2bec3e4a-20fc-454a-97a5-95cd328adb26"}'),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'doseEvent', '26d72582-c2e8-5c99-b7d8-b15167e45eea', 78, '2027-01-07T19:00:00.000Z', false, '{"id": "26d72582-c2e8-5c99-b7d8-b15167e45eea", "date": "2027-01-07", "name": "Ramipril", "note": null, "time": "20:00", "marks": [], "state": "missed", "actedAt": null, "actedBy": null, "movedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "doseText": "10 mg", "isAlerted": true, "scheduledAt": "2027-01-07T19:00:00.000Z", "medicationId": "d743ce28-a63e-4ceb-bd45-25657766d731"}');
INSERT INTO public.events VALUES
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'event', 'cf187076-cc67-573b-829c-9be4103c7ad2', 25, '2027-01-15', false, '{"id": "cf187076-cc67-573b-829c-9be4103c7ad2", "end": "2027-01-12T14:00:00.000Z", "type": "treatment", "notes": null, "start": "2027-01-12T13:00:00.000Z", "title": "Physiotherapy", "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "isAllDay": false, "lastDate": "2027-01-15", "location": null, "timezone": "Asia/Jerusalem", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "firstDate": "2027-01-12", "overrides": {}, "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "anchorDate": "2027-01-07", "assigneeId": null, "recurrence": {"interval": 1, "weekdays": null, "frequency": "daily", "untilDate": "2027-01-15", "monthlyMode": null, "occurrenceCount": null}, "reminderMin": 30, "continuation": null, "repeatEndDate": "2027-01-15"}'),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'event', '48a2d260-1211-4c4f-b17f-687805c67703', 28, '2027-01-11', false, '{"id": "48a2d260-1211-4c4f-b17f-687805c67703", "end": "2027-01-07T14:00:00.000Z", "type": "treatment", "notes": "Bring the walker", "start": "2027-01-07T13:00:00.000Z", "title": "Physiotherapy", "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "isAllDay": false, "lastDate": "2027-01-11", "location": null, "timezone": "Asia/Jerusalem", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "firstDate": "2027-01-07", "overrides": {"2027-01-08": {"updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04"}, "2027-01-09": {"location": "Room 4", "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04"}, "2027-01-10": {"updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04"}}, "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "anchorDate": "2027-01-07", "assigneeId": null, "recurrence": {"interval": 1, "weekdays": null, "frequency": "daily", "untilDate": "2027-01-11", "monthlyMode": null, "occurrenceCount": null}, "reminderMin": null, "continuation": {"id": "cf187076-cc67-573b-829c-9be4103c7ad2", "date": "2027-01-12"}, "repeatEndDate": "2027-01-11"}');
INSERT INTO public.expenses VALUES
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'expense', '7c9a97e8-9861-415c-94d5-ebffed159d55', 69, '2027-01-07', false, '{"id": "7c9a97e8-9861-415c-94d5-ebffed159d55", "date": "2027-01-07", "note": "Pharmacy", "amount": 604.9, "payerId": null, "category": "medical", "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "editorIds": {"note": "96fe67f7-e54b-44e1-b36e-7528dd740b04"}, "payslipId": null, "receiptPath": null}'),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'expense', 'cda76271-feba-55fa-8a62-053562398508', 72, '2027-01-07', false, '{"id": "cda76271-feba-55fa-8a62-053562398508", "date": "2027-01-07", "note": null, "amount": 393.34, "payerId": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "category": "caregiver", "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "editorIds": {}, "payslipId": "d1a4f73b-815a-449c-bfad-d0372a47ccaf", "receiptPath": null}'),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'expense', '2bffcd28-6c1c-4d3c-8eff-d24e8c1cf34f', 74, '2027-01-07', false, '{"id": "2bffcd28-6c1c-4d3c-8eff-d24e8c1cf34f", "date": "2027-01-07", "note": null, "amount": 100, "payerId": null, "category": "medical", "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "editorIds": {}, "payslipId": null, "receiptPath": "a09c76b6-7ce0-42b9-9c90-5b35d67f902b.jpg"}'),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'expense', '2c5945ff-924d-468f-911e-b6cfc33200d5', 77, '2027-01-07', true, '{"id": "2c5945ff-924d-468f-911e-b6cfc33200d5", "date": "2027-01-07", "note": null, "amount": 100, "payerId": null, "category": "medical", "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "41b45a66-dd3a-4f16-adb8-37c9ee11bec9", "editorIds": {}, "payslipId": null, "receiptPath": null}');
INSERT INTO public.experts VALUES
	('ee2129c0-15fb-4a11-a765-0f985dfde537', '{medical,nursing,legal,labor}');
INSERT INTO public.invites VALUES
	('VGX56HGU', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'family', '2027-01-14 10:00:00.092+00', '35576113-fbb2-4c00-a6b9-824fd9d97487'),
	('NT44YU3Y', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'caregiver', '2027-01-14 10:00:00.133+00', '32d2c3bd-55be-406a-a96b-a8c52894d09e');
INSERT INTO public.kysely_migration VALUES
	('001-core', '2027-01-08T04:47:12.252Z'),
	('002-notifications', '2027-01-08T04:47:12.255Z'),
	('003-vitals', '2027-01-08T04:47:12.259Z'),
	('004-calendar', '2027-01-08T04:47:12.266Z'),
	('005-medications', '2027-01-08T04:47:12.276Z'),
	('006-tasks', '2027-01-08T04:47:12.281Z'),
	('007-notes', '2027-01-08T04:47:12.284Z'),
	('008-payroll', '2027-01-08T04:47:12.298Z'),
	('009-expenses', '2027-01-08T04:47:12.304Z'),
	('010-chat', '2027-01-08T04:47:12.313Z'),
	('011-members', '2027-01-08T04:47:12.315Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.medications VALUES
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'medication', 'd743ce28-a63e-4ceb-bd45-25657766d731', 37, NULL, false, '{"id": "d743ce28-a63e-4ceb-bd45-25657766d731", "name": "Ramipril", "times": ["12:30", "20:00"], "active": true, "endDate": null, "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "doseText": "10 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "frequency": "daily", "revisions": [{"times": ["12:30", "20:00"], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "daily", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [], "previousVersions": [{"name": "Ramipril", "times": ["12:30", "20:00"], "until": "2027-01-07T10:00:00.000Z", "endDate": null, "doseText": "5 mg", "frequency": "daily", "startDate": "2027-01-07", "repeatDays": [], "replacedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "intervalDays": null}]}'),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'medication', '2bec3e4a-20fc-454a-97a5-95cd328adb26', 42, NULL, false, '{"id": "2bec3e4a-20fc-454a-97a5-95cd328adb26", "name": "Paracetamol", "times": [], "active": false, "endDate": null, "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "doseText": "500 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "frequency": "asNeeded", "revisions": [{"times": [], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "asNeeded", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [{"id": "994950fc-f3c8-4d77-8fdd-70eb5302620a", "from": "2027-01-07T10:00:00.000Z", "until": null, "byUser": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "status": "paused", "resumedBy": null}], "previousVersions": []}'),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'medication', 'dce5b910-ec0c-4df8-96ed-d58eca455272', 44, NULL, true, '{"id": "dce5b910-ec0c-4df8-96ed-d58eca455272", "name": "Amlodipine", "times": ["20:00"], "active": true, "endDate": null, "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "doseText": "5 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "frequency": "daily", "revisions": [{"times": ["20:00"], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "daily", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [], "previousVersions": []}');
INSERT INTO public.members VALUES
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'member', '96fe67f7-e54b-44e1-b36e-7528dd740b04', 1, NULL, false, '{"id": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "role": "admin", "userId": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "joinedAt": "2027-01-07T10:00:00.078Z", "caregiverId": null, "displayName": "Dana Levi"}'),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'member', '41b45a66-dd3a-4f16-adb8-37c9ee11bec9', 2, NULL, false, '{"id": "41b45a66-dd3a-4f16-adb8-37c9ee11bec9", "role": "family", "userId": "41b45a66-dd3a-4f16-adb8-37c9ee11bec9", "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "joinedAt": "2027-01-07T10:00:00.119Z", "caregiverId": null, "displayName": "Yossi Levi"}'),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'member', '5f916ac7-b726-4c4f-8800-f9929d883e6c', 3, NULL, false, '{"id": "5f916ac7-b726-4c4f-8800-f9929d883e6c", "role": "caregiver", "userId": "5f916ac7-b726-4c4f-8800-f9929d883e6c", "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "joinedAt": "2027-01-07T10:00:00.152Z", "caregiverId": null, "displayName": "Maria Santos"}'),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'member', '8b7d56b0-7cc3-4ef3-8201-8b4bbd4e9564', 75, NULL, true, '{"id": "8b7d56b0-7cc3-4ef3-8201-8b4bbd4e9564", "role": "professional", "userId": "8b7d56b0-7cc3-4ef3-8201-8b4bbd4e9564", "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "joinedAt": "2027-01-07T10:00:00.179Z", "caregiverId": null, "displayName": ""}');
INSERT INTO public.notes VALUES
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'note', 'cad0bc46-8da4-4ef5-8bec-68557c7e239f', 17, '2027-01-07T10:00:00.000Z', false, '{"id": "cad0bc46-8da4-4ef5-8bec-68557c7e239f", "kind": "handover", "text": "שלום مرحبا Привет 🌿 it''s \"quoted\"", "byRole": "admin", "byUser": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "editedAt": "2027-01-07T10:00:00.000Z", "editedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "writtenAt": "2027-01-07T10:00:00.000Z"}');
INSERT INTO public.notifications VALUES
	('0aee62c8-f45a-4088-89e5-df1edaaa9417', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'memberJoined', 'member-joined:41b45a66-dd3a-4f16-adb8-37c9ee11bec9:2027-01-07T10:00:00.119Z', '41b45a66-dd3a-4f16-adb8-37c9ee11bec9', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:00.119+00', NULL),
	('cb719652-c954-4399-a0a9-cf5264e4a895', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'memberJoined', 'member-joined:5f916ac7-b726-4c4f-8800-f9929d883e6c:2027-01-07T10:00:00.152Z', '5f916ac7-b726-4c4f-8800-f9929d883e6c', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:00.152+00', NULL),
	('20ab69d1-992a-4754-a427-ed3f401ea4e1', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'memberJoined', 'member-joined:8b7d56b0-7cc3-4ef3-8201-8b4bbd4e9564:2027-01-07T10:00:00.179Z', '8b7d56b0-7cc3-4ef3-8201-8b4bbd4e9564', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:00.179+00', NULL),
	('579f8b18-fadf-4116-91cf-62b51ceb3aec', '8b7d56b0-7cc3-4ef3-8201-8b4bbd4e9564', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'note', 'note:cad0bc46-8da4-4ef5-8bec-68557c7e239f', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '{admin,family,caregiver,professional}', '/notes/cad0bc46-8da4-4ef5-8bec-68557c7e239f', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('3fb69213-d352-4456-b589-f3834eba9b37', '41b45a66-dd3a-4f16-adb8-37c9ee11bec9', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'note', 'note:cad0bc46-8da4-4ef5-8bec-68557c7e239f', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '{admin,family,caregiver,professional}', '/notes/cad0bc46-8da4-4ef5-8bec-68557c7e239f', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('fd770a74-4f23-4347-9012-9bd1c6421369', '5f916ac7-b726-4c4f-8800-f9929d883e6c', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'note', 'note:cad0bc46-8da4-4ef5-8bec-68557c7e239f', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '{admin,family,caregiver,professional}', '/notes/cad0bc46-8da4-4ef5-8bec-68557c7e239f', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('b0f6930e-b8fc-42c1-acff-6432cd369790', '41b45a66-dd3a-4f16-adb8-37c9ee11bec9', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'medicationChanged', 'medication.changed:0900f473-c8fd-415f-bbc0-12e758316107', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('3cb926de-5b94-4dae-8e3b-a2e18a1131cc', '5f916ac7-b726-4c4f-8800-f9929d883e6c', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'medicationChanged', 'medication.changed:0900f473-c8fd-415f-bbc0-12e758316107', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('5e725fb9-06c2-490b-b245-c020bbfe6059', '41b45a66-dd3a-4f16-adb8-37c9ee11bec9', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'doseMarked', 'dose.marked:2027-01-07T10:30:00.000Z:given:0:0', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "سُجِّل إعطاء جرعة الساعة 12:30.", "title": "أُعطيت جرعة"}, "en": {"body": "A dose for 12:30 was recorded as given.", "title": "Dose given"}, "he": {"body": "נרשם שניתנה מנה של 12:30.", "title": "מנה ניתנה"}, "ru": {"body": "Дано лекарство, назначенное на 12:30.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('74f54b6e-7a19-48b5-b288-f5f1839c7ce1', '41b45a66-dd3a-4f16-adb8-37c9ee11bec9', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'doseUndone', 'dose.retracted:174ea913-145f-48b2-885e-aa95c21e232c', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "أُلغي تسجيل إعطاء جرعة الساعة 12:30. يُرجى السؤال قبل إعطائها.", "title": "أُلغي تسجيل"}, "en": {"body": "A dose for 12:30 is no longer recorded as given. Ask before giving it.", "title": "A mark was undone"}, "he": {"body": "בוטל הסימון ״ניתנה״ למנה של 12:30. יש לברר לפני שנותנים.", "title": "סימון בוטל"}, "ru": {"body": "С приёма в 12:30 снята отметка «Дано». Уточните, прежде чем давать лекарство.", "title": "Отметка снята"}}', '2027-01-07 10:00:00+00', NULL),
	('c88a26cd-ee41-4f7f-a0c2-94c867eac906', '41b45a66-dd3a-4f16-adb8-37c9ee11bec9', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'doseMarked', 'dose.marked:2027-01-07T10:30:00.000Z:given:0:1', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "سُجِّل إعطاء جرعة الساعة 12:30.", "title": "أُعطيت جرعة"}, "en": {"body": "A dose for 12:30 was recorded as given.", "title": "Dose given"}, "he": {"body": "נרשם שניתנה מנה של 12:30.", "title": "מנה ניתנה"}, "ru": {"body": "Дано лекарство, назначенное на 12:30.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('cecdc2f1-a3ab-42f3-b938-4b3d889a6e12', '41b45a66-dd3a-4f16-adb8-37c9ee11bec9', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'medicationChanged', 'medication.changed:5b38fe6b-3e17-4dc9-8f72-0107b9f18c9a', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '{admin,family,caregiver}', '/medications/d743ce28-a63e-4ceb-bd45-25657766d731', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "عُدّل دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication changed"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "שינוי בתרופה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Назначение изменено"}}', '2027-01-07 10:00:00+00', NULL),
	('ace3c403-2d56-4a65-a232-05c8e88747fb', '5f916ac7-b726-4c4f-8800-f9929d883e6c', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'medicationChanged', 'medication.changed:5b38fe6b-3e17-4dc9-8f72-0107b9f18c9a', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '{admin,family,caregiver}', '/medications/d743ce28-a63e-4ceb-bd45-25657766d731', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "عُدّل دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication changed"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "שינוי בתרופה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Назначение изменено"}}', '2027-01-07 10:00:00+00', NULL),
	('853697c4-8ccf-406e-a325-cd7b7497a508', '41b45a66-dd3a-4f16-adb8-37c9ee11bec9', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'medicationChanged', 'medication.changed:06c3370d-8bd6-4919-b8fa-ca7f78dc6aa6', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('c5e72387-52b2-4284-959c-7cb754f71134', '5f916ac7-b726-4c4f-8800-f9929d883e6c', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'medicationChanged', 'medication.changed:06c3370d-8bd6-4919-b8fa-ca7f78dc6aa6', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('88484a53-cc68-4778-a5e5-d6889e837e85', '41b45a66-dd3a-4f16-adb8-37c9ee11bec9', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'doseMarked', 'dose.marked:5783b628-c781-40e7-9d6a-b2b1a80fd65e', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "أُعطيت جرعة عند الحاجة الساعة 12:00.", "title": "أُعطيت جرعة"}, "en": {"body": "An as-needed dose was given at 12:00.", "title": "Dose given"}, "he": {"body": "מנה לפי הצורך ניתנה ב־12:00.", "title": "מנה ניתנה"}, "ru": {"body": "Лекарство по необходимости дано в 12:00.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('536a4c76-5de2-45ba-a25d-34e3c0e7b987', '41b45a66-dd3a-4f16-adb8-37c9ee11bec9', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'medicationChanged', 'medication.changed:994950fc-f3c8-4d77-8fdd-70eb5302620a', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "أُوقف علاج مؤقتًا"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication paused"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "טיפול תרופתי הושהה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Приём поставлен на паузу"}}', '2027-01-07 10:00:00+00', NULL),
	('65b60cac-a6c6-4b1c-8f63-b39ea3f71b7b', '5f916ac7-b726-4c4f-8800-f9929d883e6c', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'medicationChanged', 'medication.changed:994950fc-f3c8-4d77-8fdd-70eb5302620a', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "أُوقف علاج مؤقتًا"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication paused"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "טיפול תרופתי הושהה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Приём поставлен на паузу"}}', '2027-01-07 10:00:00+00', NULL),
	('2ae2e51b-177d-4e8d-8da3-52514dadcdab', '41b45a66-dd3a-4f16-adb8-37c9ee11bec9', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'medicationChanged', 'medication.changed:a678823d-b39d-4c5a-8959-9c941f75e408', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "حُذف دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication deleted"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תרופה נמחקה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Лекарство удалено"}}', '2027-01-07 10:00:00+00', NULL),
	('9d95c418-1079-4dcb-ada0-4c9817ac8fb4', '5f916ac7-b726-4c4f-8800-f9929d883e6c', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'medicationChanged', 'medication.changed:a678823d-b39d-4c5a-8959-9c941f75e408', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "حُذف دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication deleted"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תרופה נמחקה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Лекарство удалено"}}', '2027-01-07 10:00:00+00', NULL),
	('1cc65f19-9faf-4cfc-9607-f82132e7bb42', '41b45a66-dd3a-4f16-adb8-37c9ee11bec9', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'medicationChanged', 'medication.changed:3358e23d-f557-41d4-b731-15b59a1bb769', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('50c565d6-fe02-4977-8cb2-b95fed3f32fc', '5f916ac7-b726-4c4f-8800-f9929d883e6c', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'medicationChanged', 'medication.changed:3358e23d-f557-41d4-b731-15b59a1bb769', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('ab55d246-9ec7-4e32-959d-b6f3b30c6fa8', '41b45a66-dd3a-4f16-adb8-37c9ee11bec9', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'medicationChanged', 'medication.changed:186075ae-576b-418d-b13e-bbfa118c5654', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "حُذف دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication deleted"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תרופה נמחקה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Лекарство удалено"}}', '2027-01-07 10:00:00+00', NULL),
	('34944cad-a564-4286-97f0-33c0ab1af025', '5f916ac7-b726-4c4f-8800-f9929d883e6c', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'medicationChanged', 'medication.changed:186075ae-576b-418d-b13e-bbfa118c5654', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "حُذف دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication deleted"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תרופה נמחקה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Лекарство удалено"}}', '2027-01-07 10:00:00+00', NULL),
	('ecd7f049-5733-4acc-83b7-a31a5a84efc8', 'ee2129c0-15fb-4a11-a765-0f985dfde537', NULL, 'chatReply', 'chatReply/588bb24c-0b5d-4fa0-b4c2-9e5680c845c3/4cc35983-90a6-4e7e-99ba-286b13a61722', NULL, NULL, '/console/588bb24c-0b5d-4fa0-b4c2-9e5680c845c3', '{"ar": {"body": "هناك سؤال بانتظار الرد.", "title": "رسالة جديدة"}, "en": {"body": "Open the console to answer.", "title": "New message"}, "he": {"body": "שאלה ממתינה למענה.", "title": "הודעה חדשה"}, "ru": {"body": "Вопрос ждёт ответа.", "title": "Новое сообщение"}}', '2027-01-07 10:00:00+00', NULL),
	('417d1ef3-286b-4fc3-9068-3b58246aa089', '96fe67f7-e54b-44e1-b36e-7528dd740b04', NULL, 'chatReply', 'chatReply/588bb24c-0b5d-4fa0-b4c2-9e5680c845c3/76112f41-45a0-49aa-a201-d714717b4463', NULL, NULL, '/chat/588bb24c-0b5d-4fa0-b4c2-9e5680c845c3', '{"ar": {"body": "الردّ بانتظارك في محادثة الاستشارة.", "title": "وصل ردّ على سؤالك"}, "en": {"body": "Open the conversation to read the answer.", "title": "The expert replied"}, "he": {"body": "התשובה מחכה בשיחת הייעוץ.", "title": "התקבלה תשובה לשאלה שלך"}, "ru": {"body": "Откройте консультацию, чтобы прочитать ответ.", "title": "Ответ эксперта"}}', '2027-01-07 10:00:00+00', NULL),
	('9bf9833e-5a00-4f44-b09b-8fc17ec4531f', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'documentExpiry', 'document-expiry:8c477fb8-e146-4f83-8ba7-9c8b3866129c:visa:2027-02-06:60', NULL, '{admin}', '/caregivers/8c477fb8-e146-4f83-8ba7-9c8b3866129c', '{"ar": {"body": "يمكن معرفة ما يلزم تجديده في مارفا.", "title": "وثيقة لمقدّم/ة الرعاية تنتهي صلاحيتها قريبًا"}, "en": {"body": "Open Marva to see which one to renew.", "title": "A caregiver’s document expires soon"}, "he": {"body": "במרווה אפשר לראות מה צריך לחדש.", "title": "מסמך של המטפל/ת עומד לפוג"}, "ru": {"body": "Откройте Марву и посмотрите, что продлить.", "title": "Скоро истекает срок документа сиделки"}}', '2027-01-08 10:00:00+00', NULL),
	('65d4da7d-0413-4f91-bfcd-2ee4954c733c', '41b45a66-dd3a-4f16-adb8-37c9ee11bec9', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'missedDose', 'dose.missed:23985156-69f9-5897-bdf3-709e76af56cb', NULL, '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "لم تُسجَّل جرعة الساعة 21:00 (7 كانون الثاني). يُرجى السؤال قبل إعطائها.", "title": "جرعة فائتة"}, "en": {"body": "A dose due at 21:00 (7 January) was not recorded. Ask before giving it.", "title": "Missed dose"}, "he": {"body": "מנה של 21:00 (7 בינואר) לא נרשמה. יש לברר לפני שנותנים.", "title": "מנה הוחמצה"}, "ru": {"body": "Приём в 21:00 (7 января) не отмечен. Уточните, прежде чем давать лекарство.", "title": "Приём не отмечен"}}', '2027-01-08 10:00:00+00', NULL),
	('203d0d84-33d5-43f2-8052-5b9b5bcb630c', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '77182df1-4028-4eae-91e5-bbe17cfc5f18', 'missedDose', 'dose.missed:23985156-69f9-5897-bdf3-709e76af56cb', NULL, '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "لم تُسجَّل جرعة الساعة 21:00 (7 كانون الثاني). يُرجى السؤال قبل إعطائها.", "title": "جرعة فائتة"}, "en": {"body": "A dose due at 21:00 (7 January) was not recorded. Ask before giving it.", "title": "Missed dose"}, "he": {"body": "מנה של 21:00 (7 בינואר) לא נרשמה. יש לברר לפני שנותנים.", "title": "מנה הוחמצה"}, "ru": {"body": "Приём в 21:00 (7 января) не отмечен. Уточните, прежде чем давать лекарство.", "title": "Приём не отмечен"}}', '2027-01-08 10:00:00+00', NULL);
INSERT INTO public.payslips VALUES
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'payslip', 'd1a4f73b-815a-449c-bfad-d0372a47ccaf', 71, NULL, false, '{"id": "d1a4f73b-815a-449c-bfad-d0372a47ccaf", "net": 330.85, "gross": 367.61, "hours": {"holiday": 0, "regular": 10.5, "restDay": 0}, "lines": [{"kind": "regular", "rate": 35.01, "unit": "minute", "amount": 367.61, "quantity": 630}], "month": "2027-01", "state": "final", "terms": {"payType": "hourly", "baseRate": 35.01, "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "employeeDeductPct": 10}, "basePay": null, "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "setAside": 0, "workTime": {"minutes": {"holiday": 0, "regular": 630, "restDay": 0}, "leaveDays": 0, "premiumDays": null}, "amountDue": 280.85, "createdAt": "2027-01-07T10:00:00.000Z", "editorIds": {"4364d84f-671f-5da8-bcc3-bf63e746c837": "96fe67f7-e54b-44e1-b36e-7528dd740b04"}, "totalCost": 393.34, "employerSs": 25.73, "adjustments": [{"id": "4364d84f-671f-5da8-bcc3-bf63e746c837", "kind": "advance", "label": "Advance", "amount": 50}], "caregiverId": "8c477fb8-e146-4f83-8ba7-9c8b3866129c", "finalizedAt": "2027-01-07T10:00:00.000Z", "finalizedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "patientName": "Rivka Levi", "leaveBalance": 13, "supersedesId": null, "caregiverName": "Maria Santos", "employeeDeduct": 36.76}');
INSERT INTO public.purchases VALUES
	('862e5245-a8eb-4058-a61a-3bb4afd16abb', 'expert_conversation', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '2027-01-07 10:00:00+00');
INSERT INTO public.rate_limits VALUES
	('create-circle:96fe67f7-e54b-44e1-b36e-7528dd740b04', 1, 1799387232402),
	('join-by-user:41b45a66-dd3a-4f16-adb8-37c9ee11bec9', 0, 1799384532444),
	('join-by-user:5f916ac7-b726-4c4f-8800-f9929d883e6c', 0, 1799384532477),
	('join-by-address:127.0.0.1', 0, 1799384532444),
	('join-by-user:8b7d56b0-7cc3-4ef3-8201-8b4bbd4e9564', 0, 1799384532504),
	('receipt-upload:96fe67f7-e54b-44e1-b36e-7528dd740b04', 1, 1799384233129),
	('sign-in:127.0.0.1', 0, 1799383692373);
INSERT INTO public.receipt_files VALUES
	('a09c76b6-7ce0-42b9-9c90-5b35d67f902b.jpg', '77182df1-4028-4eae-91e5-bbe17cfc5f18', '2bffcd28-6c1c-4d3c-8eff-d24e8c1cf34f', NULL);
INSERT INTO public.sessions VALUES
	('33a11fe0-3b92-4fc1-ab0e-bc2639338956', '96fe67f7-e54b-44e1-b36e-7528dd740b04', '2027-02-06 10:00:00.065+00'),
	('f17de45a-4ff5-4156-b43f-40ad6e847299', '41b45a66-dd3a-4f16-adb8-37c9ee11bec9', '2027-02-06 10:00:00.112+00'),
	('0bea6b84-4f6d-4b2f-ada8-7378119d5576', '5f916ac7-b726-4c4f-8800-f9929d883e6c', '2027-02-06 10:00:00.145+00'),
	('c3596ff5-775a-4323-abd1-153a2797152e', '8b7d56b0-7cc3-4ef3-8201-8b4bbd4e9564', '2027-02-06 10:00:00.173+00'),
	('5f243598-17cd-4883-aea1-66d5ce823583', 'ee2129c0-15fb-4a11-a765-0f985dfde537', '2027-02-06 10:00:00+00');
INSERT INTO public.shifts VALUES
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'shift', '27532fc4-d1d5-4b83-93a8-ed96e54f6394', 62, '2027-01-06T23:00:00.000Z', false, '{"id": "27532fc4-d1d5-4b83-93a8-ed96e54f6394", "end": "2027-01-07T06:30:00.000Z", "kind": "regular", "note": null, "start": "2027-01-06T23:00:00.000Z", "state": "approved", "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "loggedAt": "2027-01-07T10:00:00.000Z", "loggedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "revision": 1, "editorIds": {}, "leaveDates": [], "reviewedAt": "2027-01-07T10:00:00.000Z", "reviewedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "caregiverId": "8c477fb8-e146-4f83-8ba7-9c8b3866129c"}'),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'shift', 'bacbba75-1659-46ad-a9eb-e9f14324e179', 65, '2027-01-07T07:00:00.000Z', false, '{"id": "bacbba75-1659-46ad-a9eb-e9f14324e179", "end": "2027-01-07T10:00:00.000Z", "kind": "regular", "note": null, "start": "2027-01-07T07:00:00.000Z", "state": "approved", "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "loggedAt": "2027-01-07T10:00:00.000Z", "loggedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "revision": 2, "editorIds": {"end": "96fe67f7-e54b-44e1-b36e-7528dd740b04"}, "leaveDates": [], "reviewedAt": "2027-01-07T10:00:00.000Z", "reviewedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "caregiverId": "8c477fb8-e146-4f83-8ba7-9c8b3866129c"}');
INSERT INTO public.task_instances VALUES
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'taskInstance', 'fd15999c-22fe-524d-891d-3319a87f2a60', 46, '2027-01-07', false, '{"id": "fd15999c-22fe-524d-891d-3319a87f2a60", "date": "2027-01-07", "note": null, "time": null, "state": "done", "title": "Walk", "doneAt": "2027-01-07T10:00:00.000Z", "doneBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "createdBy": null, "assigneeId": null, "templateId": "bfd775b3-524a-47a5-8584-8ba0effa9abc"}'),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'taskInstance', 'd9f552c6-5828-40b2-b662-dc2dd6806094', 53, '2027-01-07', false, '{"id": "d9f552c6-5828-40b2-b662-dc2dd6806094", "date": "2027-01-07", "note": null, "time": null, "state": "open", "title": "Buy gloves", "doneAt": null, "doneBy": null, "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "createdBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "assigneeId": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "templateId": null}');
INSERT INTO public.task_templates VALUES
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'taskTemplate', 'bfd775b3-524a-47a5-8584-8ba0effa9abc', 49, NULL, false, '{"id": "bfd775b3-524a-47a5-8584-8ba0effa9abc", "time": "17:00", "title": "Walk", "active": true, "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "assigneeId": null, "repeatDays": [0, 1, 2, 3, 4, 5, 6], "effectiveFrom": "2027-01-08", "previousRevisions": [{"time": null, "title": "Walk", "active": true, "assigneeId": null, "repeatDays": [0, 1, 2, 3, 4, 5, 6], "effectiveFrom": "2027-01-07"}]}');
INSERT INTO public.users VALUES
	('96fe67f7-e54b-44e1-b36e-7528dd740b04', 'google:03d1faa1-2c55-4c43-9f5e-a8a05c8f18ca', 'Dana Levi', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.046+00'),
	('41b45a66-dd3a-4f16-adb8-37c9ee11bec9', 'google:8756431a-c938-4236-ad60-4bb3299e4ec6', 'Yossi Levi', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.104+00'),
	('5f916ac7-b726-4c4f-8800-f9929d883e6c', 'google:119dd74e-7c03-4eff-9144-363273eb2c99', 'Maria Santos', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.143+00'),
	('8b7d56b0-7cc3-4ef3-8201-8b4bbd4e9564', 'google:83b1b8a5-8894-453e-b41a-22ab6b96f38a', 'Samira Haddad', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.171+00'),
	('ee2129c0-15fb-4a11-a765-0f985dfde537', 'google:9944a1f2-4c3a-4ccc-be9c-b3d9f0f89dd2', 'Yael Mor', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00+00');
INSERT INTO public.vital_readings VALUES
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'vital', 'b4db5012-01eb-59bc-8f62-7d40ec519144', 10, '2027-01-07T10:00:00.000Z', false, '{"id": "b4db5012-01eb-59bc-8f62-7d40ec519144", "note": null, "type": "pulse", "unit": "bpm", "byUser": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "value1": 71, "value2": null, "takenAt": "2027-01-07T10:00:00.000Z", "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "correctedAt": null, "correctedBy": null, "mealContext": null}'),
	('77182df1-4028-4eae-91e5-bbe17cfc5f18', 'vital', '37ef2ed0-5fd1-4463-81ac-d7513cfd8d0a', 13, '2027-01-07T10:00:00.000Z', false, '{"id": "37ef2ed0-5fd1-4463-81ac-d7513cfd8d0a", "note": null, "type": "bp", "unit": "mmHg", "byUser": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "value1": 131, "value2": 84, "takenAt": "2027-01-07T10:00:00.000Z", "circleId": "77182df1-4028-4eae-91e5-bbe17cfc5f18", "correctedAt": "2027-01-07T10:00:00.000Z", "correctedBy": "96fe67f7-e54b-44e1-b36e-7528dd740b04", "mealContext": null}');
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
ALTER TABLE ONLY public.deleted_medications
    ADD CONSTRAINT deleted_medications_pkey PRIMARY KEY (circle_id, id, type);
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
CREATE INDEX deleted_medications_circle_id_sort_key_idx ON public.deleted_medications USING btree (circle_id, sort_key);
CREATE INDEX deleted_medications_circle_id_version_idx ON public.deleted_medications USING btree (circle_id, version);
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
ALTER INDEX public.records_circle_id_sort_key_idx ATTACH PARTITION public.deleted_medications_circle_id_sort_key_idx;
ALTER INDEX public.records_circle_id_version_idx ATTACH PARTITION public.deleted_medications_circle_id_version_idx;
ALTER INDEX public.records_pkey ATTACH PARTITION public.deleted_medications_pkey;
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
