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
	('kbEq6guoAE3HCH-m2X37adVHbYhUdcS-pjkWlFp5KoM', '56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', '8fb5d3b7-9f90-4439-9721-33c07d315a25');
INSERT INTO public.calendar_settings VALUES
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'calendarSettings', '56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 30, NULL, false, '{"id": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "holidayTraditions": []}');
INSERT INTO public.caregiver_profiles VALUES
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'caregiverProfile', '7b989373-645b-49cf-9681-bf0c0c8ca8cd', 53, NULL, false, '{"id": "7b989373-645b-49cf-9681-bf0c0c8ca8cd", "name": "Maria Santos", "active": true, "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "restWeekday": 6}'),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'caregiverProfile', '5d6ee137-9439-42a5-a1a6-b69c4d0fce77', 55, NULL, true, '{"id": "5d6ee137-9439-42a5-a1a6-b69c4d0fce77", "name": "Maria Santos", "active": true, "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "restWeekday": 6}');
INSERT INTO public.caregivers VALUES
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'caregiver', '5d6ee137-9439-42a5-a1a6-b69c4d0fce77', 55, NULL, true, '{"id": "5d6ee137-9439-42a5-a1a6-b69c4d0fce77", "name": "Maria Santos", "active": true, "origin": "foreign", "userId": null, "endDate": null, "payType": "hourly", "baseRate": 40, "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "createdAt": "2027-01-07T10:00:00.000Z", "startDate": "2026-01-01", "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "payslipLocale": null, "priorLeaveDays": null, "visaExpiryDate": null, "documentCheckAt": null, "holidaysPerYear": null, "leaveDaysPerYear": 12, "permitExpiryDate": null, "employeeDeductPct": 10, "insuranceExpiryDate": null}'),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'caregiver', '7b989373-645b-49cf-9681-bf0c0c8ca8cd', 77, NULL, false, '{"id": "7b989373-645b-49cf-9681-bf0c0c8ca8cd", "name": "Maria Santos", "active": true, "origin": "foreign", "userId": null, "endDate": null, "payType": "hourly", "baseRate": 35.01, "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "createdAt": "2027-01-07T10:00:00.000Z", "startDate": "2026-01-01", "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "payslipLocale": null, "priorLeaveDays": null, "visaExpiryDate": "2027-02-06", "documentCheckAt": "2027-01-23T06:00:00.000Z", "holidaysPerYear": null, "leaveDaysPerYear": 12, "permitExpiryDate": null, "employeeDeductPct": 10, "insuranceExpiryDate": null}');
INSERT INTO public.chat_credits VALUES
	('8fb5d3b7-9f90-4439-9721-33c07d315a25', 0, '90992701-bf8a-49d2-ad5f-c8620f0f00dd');
INSERT INTO public.chat_messages VALUES
	('e8ca2549-00c2-4cc5-8346-1752d0bf18e9', 1, '4ca1734c-6f84-4ddb-bbb4-593cd4c8007b', 'asker', NULL, 'שאלה', '{"profile": {"birthYear": 1941}}', '2027-01-07 10:00:00+00'),
	('e8ca2549-00c2-4cc5-8346-1752d0bf18e9', 2, '817f34b1-fde4-4794-9e58-53cb78580950', 'expert', 'd0fd91ea-9ca9-46be-826c-a39970a874ea', 'Ответ', NULL, '2027-01-07 10:00:00+00');
INSERT INTO public.chat_sessions VALUES
	('e8ca2549-00c2-4cc5-8346-1752d0bf18e9', '8fb5d3b7-9f90-4439-9721-33c07d315a25', '56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'd0fd91ea-9ca9-46be-826c-a39970a874ea', 'labor', '2027-01-07 10:00:00+00', NULL, true, 2, 0, 0);
INSERT INTO public.circle_profiles VALUES
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'circle', '56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 9, NULL, false, '{"id": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "contacts": [{"id": "6489b95d-bb9a-4f00-9c5b-d75eb445c732", "name": "Clinic", "phone": "04-000-0117", "relation": null}], "timezone": "Asia/Jerusalem", "allergies": "Penicillin, noted on 2027-01-07", "birthYear": null, "createdBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "conditions": "", "statusNote": "שלום مرحبا Привет 🌿 it''s \"quoted\"", "patientName": "Rivka Levi", "statusNoteAt": "2027-01-07T10:00:00.000Z", "statusNoteBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25"}');
INSERT INTO public.circles VALUES
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 77);
INSERT INTO public.commits VALUES
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 1, 38515956, NULL, NULL, '[{"id": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "type": "circle"}, {"id": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "type": "member"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 2, 410994676, NULL, NULL, '[{"id": "38710753-dbc6-44cc-bfa8-53e1c0b7d5c8", "type": "member"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 3, 751191052, NULL, NULL, '[{"id": "bad692d5-6ae2-48bf-b7a4-f4e280bafedf", "type": "member"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 4, 746568564, NULL, NULL, '[{"id": "8aca6a41-e46c-44aa-a57c-a4240718685c", "type": "member"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 5, 1795388016, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '3cdd97c7-d9b3-473a-b6c9-ac427d7a8c98', '[{"id": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "type": "circle"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 6, 1166359708, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '711e7d68-8ae3-4968-877c-28e8d38a0e84', '[{"id": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "type": "circle"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 7, 1754001603, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '277e05e3-9e95-49e4-a799-4e8ee9970b67', '[{"id": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "type": "circle"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 8, 1363630333, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'ccbd2456-934c-4d89-9564-d838946e1c39', '[{"id": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "type": "circle"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 9, 1484914213, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '2bc2e11a-b1a0-48b2-b95b-25422462dc81', '[{"id": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "type": "circle"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 10, 1499455160, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '7ad973c9-35f0-4665-a396-66b1c2bcc47c', '[{"id": "bd356400-536e-43c9-b363-d77faed04ce7", "type": "vital"}, {"id": "780c5ff6-e5eb-58ec-8138-9db4ac11fcc4", "type": "vital"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 11, 226005676, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'e8b9c71f-5182-44cf-9f05-aec77cf8ebca', '[{"id": "bd356400-536e-43c9-b363-d77faed04ce7", "type": "vital"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 12, 87405199, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'a4373ec3-c769-4ebc-997d-034e2bd54e39', '[{"id": "bd356400-536e-43c9-b363-d77faed04ce7", "type": "vital"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 13, 916612612, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '046dd2f0-dfc2-495a-af82-8f452505eaa2', '[{"id": "bd356400-536e-43c9-b363-d77faed04ce7", "type": "vital"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 14, 192589005, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '8c59cf93-e364-4cf4-80de-a225489530ca', '[{"id": "a9b4a8ec-ac8c-4478-8559-eb7617767cc4", "type": "note"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 15, 1679364111, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '6dae7478-3d7f-4b59-8cfa-1169420eb7c7', '[{"id": "a9b4a8ec-ac8c-4478-8559-eb7617767cc4", "type": "note"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 16, 965617559, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'c10f6427-af8a-4074-9b16-9e27823fc153', '[{"id": "a9b4a8ec-ac8c-4478-8559-eb7617767cc4", "type": "note"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 17, 1842537690, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '61cf3094-02d8-4082-808a-2110e88bd764', '[{"id": "a9b4a8ec-ac8c-4478-8559-eb7617767cc4", "type": "note"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 18, 93186417, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '24d36561-095d-4048-b73c-a07bd65c13bf', '[{"id": "5e66a1c2-ff0a-4591-b588-f334d25b078c", "type": "event"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 19, 1019498963, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '4ef3497f-8143-453a-959a-a808b7293064', '[{"id": "5e66a1c2-ff0a-4591-b588-f334d25b078c", "type": "event"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 20, 732944426, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '5b0d180d-0faf-4ad1-8a29-280d07d879be', '[{"id": "5e66a1c2-ff0a-4591-b588-f334d25b078c", "type": "event"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 21, 1535193259, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'e7853f9b-0ac4-472d-a09a-6b9de50df716', '[{"id": "5e66a1c2-ff0a-4591-b588-f334d25b078c", "type": "event"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 22, 1072204644, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'b99b0467-26bd-4974-9064-6ecb92160db0', '[{"id": "5e66a1c2-ff0a-4591-b588-f334d25b078c", "type": "event"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 23, 505361874, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '82c0915b-7ab4-45dc-95e9-02e4c1161158', '[{"id": "5e66a1c2-ff0a-4591-b588-f334d25b078c", "type": "event"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 24, 196578570, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '323d43ab-43e5-4c34-96ee-1ef9d91bf45a', '[{"id": "5e66a1c2-ff0a-4591-b588-f334d25b078c", "type": "event"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 25, 497776740, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '36301439-23f8-48d2-a220-16dbb1cb8725', '[{"id": "5e66a1c2-ff0a-4591-b588-f334d25b078c", "type": "event"}, {"id": "5db38cf9-ec7b-5fc0-a344-f8d0a1735614", "type": "event"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 26, 403690047, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '30cd2fce-3c98-464b-8c7a-fe9c186d73bc', '[{"id": "5e66a1c2-ff0a-4591-b588-f334d25b078c", "type": "event"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 27, 275333108, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '4f8ea8dc-d92d-468a-88dd-06869d5b8174', '[{"id": "5e66a1c2-ff0a-4591-b588-f334d25b078c", "type": "event"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 28, 1153251786, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'b7d17cff-eb8d-4901-b35e-94c02d7fd12b', '[{"id": "5e66a1c2-ff0a-4591-b588-f334d25b078c", "type": "event"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 29, 1757755706, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '64337bcb-9783-4058-b865-3d6018838e46', '[{"id": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "type": "calendarSettings"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 30, 1003209506, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '7a9f72d9-6bca-455c-bc92-55f195cb8c3d', '[{"id": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "type": "calendarSettings"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 31, 522836340, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '4a02d307-d880-4e02-b789-4347c29258ac', '[{"id": "b2e48b86-93dd-42db-9302-644285491448", "type": "medication"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 32, 1286541814, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'fd8894a5-8767-4c18-a55e-8b732f227471', '[{"id": "b779cda1-05a8-569e-bf6e-8fd28a144f33", "type": "doseEvent"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 33, 302791642, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '7a38573f-95c9-4f27-b725-d98d28af6459', '[{"id": "b779cda1-05a8-569e-bf6e-8fd28a144f33", "type": "doseEvent"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 34, 1903037644, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'cb7b7735-764d-4bf3-8b6d-1444f9b3d1fd', '[{"id": "b779cda1-05a8-569e-bf6e-8fd28a144f33", "type": "doseEvent"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 35, 2016174920, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '8f73b182-a3fc-47fb-9a1b-0f4c3520af28', '[{"id": "b779cda1-05a8-569e-bf6e-8fd28a144f33", "type": "doseEvent"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 36, 987273388, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '4588ddf7-cbc8-4d4c-a705-7bccd131a785', '[{"id": "9b94b428-c052-5d90-97d5-7cfd28d2fc0f", "type": "doseEvent"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 37, 1026601402, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '14700810-a885-4ff8-b062-7840cc0a1278', '[{"id": "b2e48b86-93dd-42db-9302-644285491448", "type": "medication"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 38, 1511169217, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '5b4a4aea-c55a-4913-9738-dd229a673478', '[{"id": "d0680bdf-a610-49cd-9766-7d030fafd107", "type": "medication"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 39, 296147030, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '5e35400b-eeb8-4d3a-b442-d2f1d903c43d', '[{"id": "81360f6f-5f46-45a5-b344-609b5704024f", "type": "doseEvent"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 40, 1863890493, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '2cd5aa55-9bd5-4c6a-b606-f428fafa0d3b', '[{"id": "d0680bdf-a610-49cd-9766-7d030fafd107", "type": "medication"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 41, 2088934934, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'c4c359aa-dca2-4bed-ace0-099bfa178152', '[{"id": "d0680bdf-a610-49cd-9766-7d030fafd107", "type": "medication"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 42, 421687621, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'fbcfab33-d96a-4215-a94a-6614d0e64f86', '[{"id": "d0680bdf-a610-49cd-9766-7d030fafd107", "type": "medication"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 43, 743667269, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'ce9b2ac3-87ee-4147-a66b-973d93b6bc33', '[{"id": "34616685-e90d-4610-98a8-212902c563ce", "type": "taskTemplate"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 44, 968677276, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'c0684cf3-bf5d-4f91-8be6-5b7bb9c2a2d7', '[{"id": "f5e92fcc-35f4-54de-b664-1f3fb0cb5fcf", "type": "taskInstance"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 45, 538777183, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '14c99df1-9ef1-41d2-8f63-9943f61f607f', '[{"id": "34616685-e90d-4610-98a8-212902c563ce", "type": "taskTemplate"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 46, 4888559, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'bf03bd97-43ae-409b-a45f-88effdb59e61', '[{"id": "34616685-e90d-4610-98a8-212902c563ce", "type": "taskTemplate"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 47, 168516829, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'a7373f74-2e88-4d9a-97a6-773efcc64bb4', '[{"id": "34616685-e90d-4610-98a8-212902c563ce", "type": "taskTemplate"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 48, 426822243, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '2527969d-7d98-44dc-bdec-91190619f48b', '[{"id": "7ea67629-e3cf-4fe5-87df-b93887c83e46", "type": "taskInstance"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 49, 1922917066, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'df6e16b1-d82b-4e70-82d9-a76f7dcb178e', '[{"id": "7ea67629-e3cf-4fe5-87df-b93887c83e46", "type": "taskInstance"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 50, 1016360521, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'bfadcdfd-0fe6-4ce8-bb51-d29126eb9e60', '[{"id": "7ea67629-e3cf-4fe5-87df-b93887c83e46", "type": "taskInstance"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 51, 294499379, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '2b5d1b98-0582-49b2-9e0e-d26fd15705c6', '[{"id": "7ea67629-e3cf-4fe5-87df-b93887c83e46", "type": "taskInstance"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 52, 1178462654, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '54522ce4-79dc-47dd-9839-4fcdbc0e39f7', '[{"id": "7b989373-645b-49cf-9681-bf0c0c8ca8cd", "type": "caregiver"}, {"id": "7b989373-645b-49cf-9681-bf0c0c8ca8cd", "type": "caregiverProfile"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 53, 534238756, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '31ba27b6-1c1f-4cbe-af6c-cbc895c92405', '[{"id": "7b989373-645b-49cf-9681-bf0c0c8ca8cd", "type": "caregiver"}, {"id": "7b989373-645b-49cf-9681-bf0c0c8ca8cd", "type": "caregiverProfile"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 54, 1980015057, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'f90bb089-4b59-459d-b871-3045634bef32', '[{"id": "5d6ee137-9439-42a5-a1a6-b69c4d0fce77", "type": "caregiver"}, {"id": "5d6ee137-9439-42a5-a1a6-b69c4d0fce77", "type": "caregiverProfile"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 55, 866571082, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'd5feff4f-6307-4744-80dd-f2508657029a', '[{"id": "5d6ee137-9439-42a5-a1a6-b69c4d0fce77", "type": "caregiver"}, {"id": "5d6ee137-9439-42a5-a1a6-b69c4d0fce77", "type": "caregiverProfile"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 59, 1677980077, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '026df8f9-b721-401c-b648-d4df0c42fca2', '[{"id": "8c2f6487-8da1-48a8-8568-d501d899f059", "type": "shift"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 64, 338415918, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '39c62826-b4fb-433a-839c-2c41b7e4a7a6', '[{"id": "9543aeda-02fc-4724-972a-188f204c0598", "type": "expense"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 65, 1621383998, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '780bdf8a-5806-4d38-8113-b9dca9b480fa', '[{"id": "9543aeda-02fc-4724-972a-188f204c0598", "type": "expense"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 66, 1691326249, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '4244d550-efd0-47e2-a66a-e1f6e5cb8d59', '[{"id": "9543aeda-02fc-4724-972a-188f204c0598", "type": "expense"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 68, 1845554308, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '5643f6c9-6a7b-4754-9d7e-4977137633ca', '[{"id": "ef22e4ef-ab8e-49a7-b6c2-44cce2e26c9a", "type": "payslip"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 69, 1259050128, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '33fe701e-091d-46ef-b237-4105a5fea031', '[{"id": "ef22e4ef-ab8e-49a7-b6c2-44cce2e26c9a", "type": "payslip"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 73, 644270165, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '5c614907-1251-4034-9af5-5d84e7493ae8', '[{"id": "8aca6a41-e46c-44aa-a57c-a4240718685c", "type": "member"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 77, 2016404597, NULL, NULL, '[{"id": "7b989373-645b-49cf-9681-bf0c0c8ca8cd", "type": "caregiver"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 56, 1606352860, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'a56b1d83-2e98-4a90-9adb-cb534b7d79a5', '[{"id": "8c2f6487-8da1-48a8-8568-d501d899f059", "type": "shift"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 57, 540943382, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'fa834b7f-ccad-48db-b197-9891937494fd', '[{"id": "8c2f6487-8da1-48a8-8568-d501d899f059", "type": "shift"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 58, 1724090401, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'c7f85ff0-9fb2-4efb-a239-276c7abb271f', '[{"id": "8c2f6487-8da1-48a8-8568-d501d899f059", "type": "shift"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 60, 452706029, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '8f7d664f-5e31-4da3-881f-a92e2d27f183', '[{"id": "8c2f6487-8da1-48a8-8568-d501d899f059", "type": "shift"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 61, 2032934344, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '4e46051a-0688-494c-95ae-e4944a222d90', '[{"id": "2d3a929b-accf-458a-b43e-6fb7815be40c", "type": "shift"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 62, 859844086, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'a9c35287-82aa-407e-8caa-0fec8fca30b0', '[{"id": "2d3a929b-accf-458a-b43e-6fb7815be40c", "type": "shift"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 63, 999455834, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '61887991-ff1e-4b5c-af71-af14532f90c0', '[{"id": "2d3a929b-accf-458a-b43e-6fb7815be40c", "type": "shift"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 67, 1414177803, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '9b4c9ba9-257b-489d-b496-2157dddc4fa8', '[{"id": "9543aeda-02fc-4724-972a-188f204c0598", "type": "expense"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 70, 1357993108, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '5590890b-f068-4d73-8d5d-66935903b1f8', '[{"id": "2ef398e9-c26d-5854-b22d-51106cebfa30", "type": "expense"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 71, 1163379309, '8fb5d3b7-9f90-4439-9721-33c07d315a25', 'aeb6b586-0df5-446b-9aee-8fb42310f80b', '[{"id": "482cead6-260f-440f-8e8b-0cb915d17176", "type": "expense"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 72, 882366063, '8fb5d3b7-9f90-4439-9721-33c07d315a25', '1c3e864d-3354-4342-a1d6-a9b0769401a1', '[{"id": "482cead6-260f-440f-8e8b-0cb915d17176", "type": "expense"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 74, 1477048735, '38710753-dbc6-44cc-bfa8-53e1c0b7d5c8', 'dbbbceda-38f1-4563-88a1-7a617f11fe98', '[{"id": "f2289b57-5845-471b-9dcb-40eec5c493d6", "type": "expense"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 75, 1598647950, '38710753-dbc6-44cc-bfa8-53e1c0b7d5c8', 'f760dc42-38e2-4870-81f3-07d3e4fc681e', '[{"id": "f2289b57-5845-471b-9dcb-40eec5c493d6", "type": "expense"}]', NULL),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 76, 382873562, NULL, NULL, '[{"id": "9b94b428-c052-5d90-97d5-7cfd28d2fc0f", "type": "doseEvent"}]', NULL);
INSERT INTO public.dose_checks VALUES
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', '2027-01-08 11:30:00+00');
INSERT INTO public.dose_events VALUES
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'doseEvent', 'b779cda1-05a8-569e-bf6e-8fd28a144f33', 35, '2027-01-07T10:30:00.000Z', false, '{"id": "b779cda1-05a8-569e-bf6e-8fd28a144f33", "date": "2027-01-07", "name": "Ramipril", "note": null, "time": "12:30", "marks": [{"id": "fd8894a5-8767-4c18-a55e-8b732f227471", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": "2027-01-07T10:00:00.000Z", "retractedBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25"}, {"id": "cb7b7735-764d-4bf3-8b6d-1444f9b3d1fd", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": "2027-01-07T10:00:00.000Z", "retractedBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25"}, {"id": "8f73b182-a3fc-47fb-9a1b-0f4c3520af28", "note": null, "state": "given", "actedAt": "2027-01-07T09:50:00.000Z", "actedBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": null, "retractedBy": null}], "state": "given", "actedAt": "2027-01-07T09:50:00.000Z", "actedBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "movedBy": null, "doseText": "5 mg", "isAlerted": false, "scheduledAt": "2027-01-07T10:30:00.000Z", "medicationId": "b2e48b86-93dd-42db-9302-644285491448"}'),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'doseEvent', '81360f6f-5f46-45a5-b344-609b5704024f', 39, '2027-01-07T10:00:00.000Z', false, '{"id": "81360f6f-5f46-45a5-b344-609b5704024f", "date": "2027-01-07", "name": "Paracetamol", "note": null, "time": null, "marks": [{"id": "5e35400b-eeb8-4d3a-b442-d2f1d903c43d", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "doseText": "500 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": null, "retractedBy": null}], "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "movedBy": null, "doseText": "500 mg", "isAlerted": false, "scheduledAt": "2027-01-07T10:00:00.000Z", "medicationId": "d0680bdf-a610-49cd-9766-7d030fafd107"}'),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'doseEvent', '9b94b428-c052-5d90-97d5-7cfd28d2fc0f', 76, '2027-01-07T19:00:00.000Z', false, '{"id": "9b94b428-c052-5d90-97d5-7cfd28d2fc0f", "date": "2027-01-07", "name": "Ramipril", "note": null, "time": "20:00", "marks": [], "state": "missed", "actedAt": null, "actedBy": null, "movedBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "doseText": "10 mg", "isAlerted": true, "scheduledAt": "2027-01-07T19:00:00.000Z", "medicationId": "b2e48b86-93dd-42db-9302-644285491448"}');
INSERT INTO public.events VALUES
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'event', '5db38cf9-ec7b-5fc0-a344-f8d0a1735614', 25, '2027-01-15', false, '{"id": "5db38cf9-ec7b-5fc0-a344-f8d0a1735614", "end": "2027-01-12T14:00:00.000Z", "type": "treatment", "notes": null, "start": "2027-01-12T13:00:00.000Z", "title": "Physiotherapy", "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "isAllDay": false, "lastDate": "2027-01-15", "location": null, "timezone": "Asia/Jerusalem", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "firstDate": "2027-01-12", "overrides": {}, "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "anchorDate": "2027-01-07", "assigneeId": null, "recurrence": {"interval": 1, "weekdays": null, "frequency": "daily", "untilDate": "2027-01-15", "monthlyMode": null, "occurrenceCount": null}, "reminderMin": 30, "continuation": null, "repeatEndDate": "2027-01-15"}'),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'event', '5e66a1c2-ff0a-4591-b588-f334d25b078c', 28, '2027-01-11', false, '{"id": "5e66a1c2-ff0a-4591-b588-f334d25b078c", "end": "2027-01-07T14:00:00.000Z", "type": "treatment", "notes": "Bring the walker", "start": "2027-01-07T13:00:00.000Z", "title": "Physiotherapy", "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "isAllDay": false, "lastDate": "2027-01-11", "location": null, "timezone": "Asia/Jerusalem", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "firstDate": "2027-01-07", "overrides": {"2027-01-08": {"updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25"}, "2027-01-09": {"location": "Room 4", "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25"}, "2027-01-10": {"updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25"}}, "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "anchorDate": "2027-01-07", "assigneeId": null, "recurrence": {"interval": 1, "weekdays": null, "frequency": "daily", "untilDate": "2027-01-11", "monthlyMode": null, "occurrenceCount": null}, "reminderMin": null, "continuation": {"id": "5db38cf9-ec7b-5fc0-a344-f8d0a1735614", "date": "2027-01-12"}, "repeatEndDate": "2027-01-11"}');
INSERT INTO public.expenses VALUES
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'expense', '9543aeda-02fc-4724-972a-188f204c0598', 67, '2027-01-07', false, '{"id": "9543aeda-02fc-4724-972a-188f204c0598", "date": "2027-01-07", "note": "Pharmacy", "amount": 604.9, "payerId": null, "category": "medical", "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "payslipId": null, "receiptPath": null}'),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'expense', '2ef398e9-c26d-5854-b22d-51106cebfa30', 70, '2027-01-07', false, '{"id": "2ef398e9-c26d-5854-b22d-51106cebfa30", "date": "2027-01-07", "note": null, "amount": 393.34, "payerId": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "category": "caregiver", "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "payslipId": "ef22e4ef-ab8e-49a7-b6c2-44cce2e26c9a", "receiptPath": null}'),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'expense', '482cead6-260f-440f-8e8b-0cb915d17176', 72, '2027-01-07', false, '{"id": "482cead6-260f-440f-8e8b-0cb915d17176", "date": "2027-01-07", "note": null, "amount": 100, "payerId": null, "category": "medical", "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "payslipId": null, "receiptPath": "ff154df4-a2d1-44b3-8f16-9876267cab6e.jpg"}'),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'expense', 'f2289b57-5845-471b-9dcb-40eec5c493d6', 75, '2027-01-07', true, '{"id": "f2289b57-5845-471b-9dcb-40eec5c493d6", "date": "2027-01-07", "note": null, "amount": 100, "payerId": null, "category": "medical", "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "38710753-dbc6-44cc-bfa8-53e1c0b7d5c8", "payslipId": null, "receiptPath": null}');
INSERT INTO public.experts VALUES
	('d0fd91ea-9ca9-46be-826c-a39970a874ea', '{medical,nursing,legal,labor}');
INSERT INTO public.invites VALUES
	('9888HMA4', '56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'family', '2027-01-14 10:00:00.208+00', '5528033f-c9c8-4fde-b07b-0701f148a9c8'),
	('TVWR49MX', '56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'caregiver', '2027-01-14 10:00:00.29+00', '22880a0c-17aa-4961-91f6-704d8f2565a5');
INSERT INTO public.kysely_migration VALUES
	('001-core', '2027-01-08T01:45:22.791Z'),
	('002-notifications', '2027-01-08T01:45:22.794Z'),
	('003-vitals', '2027-01-08T01:45:22.799Z'),
	('004-calendar', '2027-01-08T01:45:22.807Z'),
	('005-medications', '2027-01-08T01:45:22.815Z'),
	('006-tasks', '2027-01-08T01:45:22.821Z'),
	('007-notes', '2027-01-08T01:45:22.825Z'),
	('008-payroll', '2027-01-08T01:45:22.845Z'),
	('009-expenses', '2027-01-08T01:45:22.851Z'),
	('010-chat', '2027-01-08T01:45:22.860Z'),
	('011-members', '2027-01-08T01:45:22.862Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.medications VALUES
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'medication', 'b2e48b86-93dd-42db-9302-644285491448', 37, NULL, false, '{"id": "b2e48b86-93dd-42db-9302-644285491448", "name": "Ramipril", "times": ["12:30", "20:00"], "active": true, "endDate": null, "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "doseText": "10 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "createdAt": "2027-01-07T10:00:00.000Z", "frequency": "daily", "revisions": [{"times": ["12:30", "20:00"], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "daily", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [], "previousLabels": [{"name": "Ramipril", "until": "2027-01-07T10:00:00.000Z", "doseText": "5 mg"}]}'),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'medication', 'd0680bdf-a610-49cd-9766-7d030fafd107', 42, NULL, false, '{"id": "d0680bdf-a610-49cd-9766-7d030fafd107", "name": "Paracetamol", "times": [], "active": false, "endDate": null, "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "doseText": "500 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "createdAt": "2027-01-07T10:00:00.000Z", "frequency": "asNeeded", "revisions": [{"times": [], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "asNeeded", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [{"id": "2cd5aa55-9bd5-4c6a-b606-f428fafa0d3b", "from": "2027-01-07T10:00:00.000Z", "until": null, "byUser": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "status": "paused"}], "previousLabels": []}');
INSERT INTO public.members VALUES
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'member', '8fb5d3b7-9f90-4439-9721-33c07d315a25', 1, NULL, false, '{"id": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "role": "admin", "userId": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "joinedAt": "2027-01-07T10:00:00.147Z", "caregiverId": null, "displayName": "Dana Levi"}'),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'member', '38710753-dbc6-44cc-bfa8-53e1c0b7d5c8', 2, NULL, false, '{"id": "38710753-dbc6-44cc-bfa8-53e1c0b7d5c8", "role": "family", "userId": "38710753-dbc6-44cc-bfa8-53e1c0b7d5c8", "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "joinedAt": "2027-01-07T10:00:00.265Z", "caregiverId": null, "displayName": "Yossi Levi"}'),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'member', 'bad692d5-6ae2-48bf-b7a4-f4e280bafedf', 3, NULL, false, '{"id": "bad692d5-6ae2-48bf-b7a4-f4e280bafedf", "role": "caregiver", "userId": "bad692d5-6ae2-48bf-b7a4-f4e280bafedf", "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "joinedAt": "2027-01-07T10:00:00.338Z", "caregiverId": null, "displayName": "Maria Santos"}'),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'member', '8aca6a41-e46c-44aa-a57c-a4240718685c', 73, NULL, true, '{"id": "8aca6a41-e46c-44aa-a57c-a4240718685c", "role": "professional", "userId": "8aca6a41-e46c-44aa-a57c-a4240718685c", "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "joinedAt": "2027-01-07T10:00:00.394Z", "caregiverId": null, "displayName": ""}');
INSERT INTO public.notes VALUES
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'note', 'a9b4a8ec-ac8c-4478-8559-eb7617767cc4', 17, '2027-01-07T10:00:00.000Z', false, '{"id": "a9b4a8ec-ac8c-4478-8559-eb7617767cc4", "kind": "handover", "text": "שלום مرحبا Привет 🌿 it''s \"quoted\"", "byRole": "admin", "byUser": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "editedAt": "2027-01-07T10:00:00.000Z", "editedBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "writtenAt": "2027-01-07T10:00:00.000Z"}');
INSERT INTO public.notifications VALUES
	('07f9271e-93b4-4351-8324-9632dd12baa0', '8fb5d3b7-9f90-4439-9721-33c07d315a25', '56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'memberJoined', 'member-joined:38710753-dbc6-44cc-bfa8-53e1c0b7d5c8:2027-01-07T10:00:00.265Z', '38710753-dbc6-44cc-bfa8-53e1c0b7d5c8', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:00.265+00', NULL),
	('4cd1be96-ff6c-4dcc-990e-0e1fb2f19b42', '8fb5d3b7-9f90-4439-9721-33c07d315a25', '56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'memberJoined', 'member-joined:bad692d5-6ae2-48bf-b7a4-f4e280bafedf:2027-01-07T10:00:00.338Z', 'bad692d5-6ae2-48bf-b7a4-f4e280bafedf', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:00.338+00', NULL),
	('a73443c1-6b26-4165-a6b8-0422fe5e4e7a', '8fb5d3b7-9f90-4439-9721-33c07d315a25', '56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'memberJoined', 'member-joined:8aca6a41-e46c-44aa-a57c-a4240718685c:2027-01-07T10:00:00.394Z', '8aca6a41-e46c-44aa-a57c-a4240718685c', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:00.394+00', NULL),
	('4d763905-cd73-4d53-bd40-4c1b2089cc47', '8aca6a41-e46c-44aa-a57c-a4240718685c', '56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'note', 'note:a9b4a8ec-ac8c-4478-8559-eb7617767cc4', '8fb5d3b7-9f90-4439-9721-33c07d315a25', '{admin,family,caregiver,professional}', '/notes/a9b4a8ec-ac8c-4478-8559-eb7617767cc4', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('8c21ec76-71b8-4693-87d4-d3417bf6e7d2', 'bad692d5-6ae2-48bf-b7a4-f4e280bafedf', '56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'note', 'note:a9b4a8ec-ac8c-4478-8559-eb7617767cc4', '8fb5d3b7-9f90-4439-9721-33c07d315a25', '{admin,family,caregiver,professional}', '/notes/a9b4a8ec-ac8c-4478-8559-eb7617767cc4', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('d9aa9016-57cf-42fe-b83a-972bd72a2e64', '38710753-dbc6-44cc-bfa8-53e1c0b7d5c8', '56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'note', 'note:a9b4a8ec-ac8c-4478-8559-eb7617767cc4', '8fb5d3b7-9f90-4439-9721-33c07d315a25', '{admin,family,caregiver,professional}', '/notes/a9b4a8ec-ac8c-4478-8559-eb7617767cc4', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('01572493-d283-4100-b5ba-10ae24a43ca5', '38710753-dbc6-44cc-bfa8-53e1c0b7d5c8', '56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'doseMarked', 'dose.marked:2027-01-07T10:30:00.000Z:given:0', '8fb5d3b7-9f90-4439-9721-33c07d315a25', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "سُجِّل إعطاء جرعة الساعة 12:30.", "title": "أُعطيت جرعة"}, "en": {"body": "A dose for 12:30 was recorded as given.", "title": "Dose given"}, "he": {"body": "נרשם שמנה של 12:30 ניתנה.", "title": "מנה ניתנה"}, "ru": {"body": "Приём в 12:30 отмечен: лекарство дано.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('514ffcb4-a4c0-48dd-b8c3-f244e884af7d', '38710753-dbc6-44cc-bfa8-53e1c0b7d5c8', '56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'doseMarked', 'dose.marked:2027-01-07T10:30:00.000Z:given:1', '8fb5d3b7-9f90-4439-9721-33c07d315a25', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "سُجِّل إعطاء جرعة الساعة 12:30.", "title": "أُعطيت جرعة"}, "en": {"body": "A dose for 12:30 was recorded as given.", "title": "Dose given"}, "he": {"body": "נרשם שמנה של 12:30 ניתנה.", "title": "מנה ניתנה"}, "ru": {"body": "Приём в 12:30 отмечен: лекарство дано.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('c9eead85-0e03-4b66-990c-dc75e826a62d', '38710753-dbc6-44cc-bfa8-53e1c0b7d5c8', '56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'doseMarked', 'dose.marked:2027-01-07T10:00:00.000Z:given:0', '8fb5d3b7-9f90-4439-9721-33c07d315a25', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "سُجِّل إعطاء جرعة الساعة 12:00.", "title": "أُعطيت جرعة"}, "en": {"body": "A dose for 12:00 was recorded as given.", "title": "Dose given"}, "he": {"body": "נרשם שמנה של 12:00 ניתנה.", "title": "מנה ניתנה"}, "ru": {"body": "Приём в 12:00 отмечен: лекарство дано.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('72a9b47b-59b0-4e1c-9c17-da73dc1f9975', 'd0fd91ea-9ca9-46be-826c-a39970a874ea', NULL, 'chatReply', 'chatReply/e8ca2549-00c2-4cc5-8346-1752d0bf18e9/4ca1734c-6f84-4ddb-bbb4-593cd4c8007b', NULL, NULL, '/console/e8ca2549-00c2-4cc5-8346-1752d0bf18e9', '{"ar": {"body": "هناك سؤال بانتظار الرد.", "title": "رسالة جديدة"}, "en": {"body": "Open the console to answer.", "title": "New message"}, "he": {"body": "שאלה ממתינה למענה.", "title": "הודעה חדשה"}, "ru": {"body": "Вопрос ждёт ответа.", "title": "Новое сообщение"}}', '2027-01-07 10:00:00+00', NULL),
	('ea624511-5db3-4dcd-9126-a94f1a018bc5', '8fb5d3b7-9f90-4439-9721-33c07d315a25', NULL, 'chatReply', 'chatReply/e8ca2549-00c2-4cc5-8346-1752d0bf18e9/817f34b1-fde4-4794-9e58-53cb78580950', NULL, NULL, '/chat/e8ca2549-00c2-4cc5-8346-1752d0bf18e9', '{"ar": {"body": "الردّ بانتظارك في محادثة الاستشارة.", "title": "وصل ردّ على سؤالك"}, "en": {"body": "Open the conversation to read the answer.", "title": "The expert replied"}, "he": {"body": "התשובה מחכה בשיחת הייעוץ.", "title": "התקבלה תשובה לשאלה שלך"}, "ru": {"body": "Откройте консультацию, чтобы прочитать ответ.", "title": "Ответ эксперта"}}', '2027-01-07 10:00:00+00', NULL),
	('4f6c5284-d937-49dd-b959-baf41d1bd8cd', '38710753-dbc6-44cc-bfa8-53e1c0b7d5c8', '56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'missedDose', 'dose.missed:1090020b-90fd-5345-90c9-9939a7a882ae', NULL, '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "لم تُسجَّل جرعة الساعة 21:00. يُرجى السؤال قبل إعطائها.", "title": "جرعة فائتة"}, "en": {"body": "A dose due at 21:00 was not recorded. Ask before giving it.", "title": "Missed dose"}, "he": {"body": "מנה של 21:00 לא נרשמה. יש לברר לפני המתן.", "title": "מנה הוחמצה"}, "ru": {"body": "Приём в 21:00 не отмечен. Уточните, прежде чем давать лекарство.", "title": "Приём не отмечен"}}', '2027-01-08 10:00:00+00', NULL),
	('789de692-7ae8-44b6-b91f-3b62da24fbc5', '8fb5d3b7-9f90-4439-9721-33c07d315a25', '56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'missedDose', 'dose.missed:1090020b-90fd-5345-90c9-9939a7a882ae', NULL, '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "لم تُسجَّل جرعة الساعة 21:00. يُرجى السؤال قبل إعطائها.", "title": "جرعة فائتة"}, "en": {"body": "A dose due at 21:00 was not recorded. Ask before giving it.", "title": "Missed dose"}, "he": {"body": "מנה של 21:00 לא נרשמה. יש לברר לפני המתן.", "title": "מנה הוחמצה"}, "ru": {"body": "Приём в 21:00 не отмечен. Уточните, прежде чем давать лекарство.", "title": "Приём не отмечен"}}', '2027-01-08 10:00:00+00', NULL),
	('cceba4d8-08e4-45d9-8463-355dc7c161b1', '8fb5d3b7-9f90-4439-9721-33c07d315a25', '56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'documentExpiry', 'document-expiry:7b989373-645b-49cf-9681-bf0c0c8ca8cd:visa:2027-02-06:60', NULL, '{admin}', '/caregivers/7b989373-645b-49cf-9681-bf0c0c8ca8cd', '{"ar": {"body": "يمكن معرفة ما يلزم تجديده في مارفا.", "title": "وثيقة لمقدّم/ة الرعاية تنتهي صلاحيتها قريبًا"}, "en": {"body": "Open Marva to see which one to renew.", "title": "A caregiver’s document expires soon"}, "he": {"body": "במרווה אפשר לראות מה צריך לחדש.", "title": "מסמך של המטפל/ת עומד לפוג"}, "ru": {"body": "Откройте Марву и посмотрите, что продлить.", "title": "Скоро истекает срок документа сиделки"}}', '2027-01-08 10:00:00+00', NULL);
INSERT INTO public.payslips VALUES
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'payslip', 'ef22e4ef-ab8e-49a7-b6c2-44cce2e26c9a', 69, NULL, false, '{"id": "ef22e4ef-ab8e-49a7-b6c2-44cce2e26c9a", "net": 330.85, "gross": 367.61, "hours": {"holiday": 0, "regular": 10.5, "restDay": 0}, "lines": [{"kind": "regular", "rate": 35.01, "unit": "minute", "amount": 367.61, "quantity": 630}], "month": "2027-01", "state": "final", "terms": {"payType": "hourly", "baseRate": 35.01, "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "employeeDeductPct": 10}, "basePay": null, "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "setAside": 0, "workTime": {"minutes": {"holiday": 0, "regular": 630, "restDay": 0}, "leaveDays": 0, "premiumDays": null}, "amountDue": 280.85, "createdAt": "2027-01-07T10:00:00.000Z", "totalCost": 393.34, "employerSs": 25.73, "adjustments": [{"id": "c9b7b4e6-6def-5004-946f-31568765333f", "kind": "advance", "label": "Advance", "amount": 50}], "caregiverId": "7b989373-645b-49cf-9681-bf0c0c8ca8cd", "finalizedAt": "2027-01-07T10:00:00.000Z", "finalizedBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "patientName": "Rivka Levi", "leaveBalance": 13, "supersedesId": null, "caregiverName": "Maria Santos", "employeeDeduct": 36.76}');
INSERT INTO public.purchases VALUES
	('90992701-bf8a-49d2-ad5f-c8620f0f00dd', 'expert_conversation', '8fb5d3b7-9f90-4439-9721-33c07d315a25', '2027-01-07 10:00:00+00');
INSERT INTO public.rate_limits VALUES
	('join-by-user:38710753-dbc6-44cc-bfa8-53e1c0b7d5c8', 0, 1799373623137),
	('join-by-user:bad692d5-6ae2-48bf-b7a4-f4e280bafedf', 0, 1799373623207),
	('join-by-address:127.0.0.1', 0, 1799373623138),
	('join-by-user:8aca6a41-e46c-44aa-a57c-a4240718685c', 0, 1799373623264),
	('receipt-upload:8fb5d3b7-9f90-4439-9721-33c07d315a25', 1, 1799373325249),
	('sign-in:127.0.0.1', 0, 1799372782940);
INSERT INTO public.receipt_files VALUES
	('ff154df4-a2d1-44b3-8f16-9876267cab6e.jpg', '56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', '482cead6-260f-440f-8e8b-0cb915d17176', NULL);
INSERT INTO public.sessions VALUES
	('e47c6e71-78e5-40f8-9e87-45e4d2c1fe19', '8fb5d3b7-9f90-4439-9721-33c07d315a25', '2027-02-06 10:00:00.105+00'),
	('a7a967a0-8847-440d-86f5-5b0f0076f505', '38710753-dbc6-44cc-bfa8-53e1c0b7d5c8', '2027-02-06 10:00:00.239+00'),
	('6b680e2b-a82f-4cc4-a6dc-9c0e0aa49d26', 'bad692d5-6ae2-48bf-b7a4-f4e280bafedf', '2027-02-06 10:00:00.318+00'),
	('c478761c-ab1c-48fd-8bc7-4fb4f99a4dc3', '8aca6a41-e46c-44aa-a57c-a4240718685c', '2027-02-06 10:00:00.376+00'),
	('a7141696-14e8-47f4-b53d-0b97abe7b6f4', 'd0fd91ea-9ca9-46be-826c-a39970a874ea', '2027-02-06 10:00:00+00');
INSERT INTO public.shifts VALUES
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'shift', '8c2f6487-8da1-48a8-8568-d501d899f059', 60, '2027-01-06T23:00:00.000Z', false, '{"id": "8c2f6487-8da1-48a8-8568-d501d899f059", "end": "2027-01-07T06:30:00.000Z", "kind": "regular", "note": null, "start": "2027-01-06T23:00:00.000Z", "state": "approved", "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "loggedAt": "2027-01-07T10:00:00.000Z", "loggedBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "revision": 1, "leaveDates": [], "reviewedAt": "2027-01-07T10:00:00.000Z", "reviewedBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "caregiverId": "7b989373-645b-49cf-9681-bf0c0c8ca8cd"}'),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'shift', '2d3a929b-accf-458a-b43e-6fb7815be40c', 63, '2027-01-07T07:00:00.000Z', false, '{"id": "2d3a929b-accf-458a-b43e-6fb7815be40c", "end": "2027-01-07T10:00:00.000Z", "kind": "regular", "note": null, "start": "2027-01-07T07:00:00.000Z", "state": "approved", "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "loggedAt": "2027-01-07T10:00:00.000Z", "loggedBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "revision": 2, "leaveDates": [], "reviewedAt": "2027-01-07T10:00:00.000Z", "reviewedBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "caregiverId": "7b989373-645b-49cf-9681-bf0c0c8ca8cd"}');
INSERT INTO public.task_instances VALUES
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'taskInstance', 'f5e92fcc-35f4-54de-b664-1f3fb0cb5fcf', 44, '2027-01-07', false, '{"id": "f5e92fcc-35f4-54de-b664-1f3fb0cb5fcf", "date": "2027-01-07", "note": null, "time": null, "state": "done", "title": "Walk", "doneAt": "2027-01-07T10:00:00.000Z", "doneBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "createdBy": null, "assigneeId": null, "templateId": "34616685-e90d-4610-98a8-212902c563ce"}'),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'taskInstance', '7ea67629-e3cf-4fe5-87df-b93887c83e46', 51, '2027-01-07', false, '{"id": "7ea67629-e3cf-4fe5-87df-b93887c83e46", "date": "2027-01-07", "note": null, "time": null, "state": "open", "title": "Buy gloves", "doneAt": null, "doneBy": null, "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "createdBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "assigneeId": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "templateId": null}');
INSERT INTO public.task_templates VALUES
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'taskTemplate', '34616685-e90d-4610-98a8-212902c563ce', 47, NULL, false, '{"id": "34616685-e90d-4610-98a8-212902c563ce", "time": "17:00", "title": "Walk", "active": true, "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "assigneeId": null, "repeatDays": [0, 1, 2, 3, 4, 5, 6], "effectiveFrom": "2027-01-08", "previousRevisions": [{"time": null, "title": "Walk", "active": true, "assigneeId": null, "repeatDays": [0, 1, 2, 3, 4, 5, 6], "effectiveFrom": "2027-01-07"}]}');
INSERT INTO public.users VALUES
	('8fb5d3b7-9f90-4439-9721-33c07d315a25', 'google:5ab3f354-9af4-41ac-98ea-33c68dcc144a', 'Dana Levi', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.063+00'),
	('38710753-dbc6-44cc-bfa8-53e1c0b7d5c8', 'google:a1da8e8a-78ff-4f97-8254-80b701a670bb', 'Yossi Levi', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.228+00'),
	('bad692d5-6ae2-48bf-b7a4-f4e280bafedf', 'google:5d3e1cb6-b1cb-45d3-b1bc-f2d98064dbe5', 'Maria Santos', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.305+00'),
	('8aca6a41-e46c-44aa-a57c-a4240718685c', 'google:410f11bd-7713-4c98-adec-0b6e01bc283a', 'Samira Haddad', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.372+00'),
	('d0fd91ea-9ca9-46be-826c-a39970a874ea', 'google:7989d458-6610-43ee-855b-4fb48249ca5b', 'Yael Mor', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00+00');
INSERT INTO public.vital_readings VALUES
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'vital', '780c5ff6-e5eb-58ec-8138-9db4ac11fcc4', 10, '2027-01-07T10:00:00.000Z', false, '{"id": "780c5ff6-e5eb-58ec-8138-9db4ac11fcc4", "note": null, "type": "pulse", "unit": "bpm", "byUser": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "value1": 71, "value2": null, "takenAt": "2027-01-07T10:00:00.000Z", "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "correctedAt": null, "correctedBy": null, "mealContext": null}'),
	('56eb10e7-f24f-4c2f-aa50-96678fb1f1f5', 'vital', 'bd356400-536e-43c9-b363-d77faed04ce7', 13, '2027-01-07T10:00:00.000Z', false, '{"id": "bd356400-536e-43c9-b363-d77faed04ce7", "note": null, "type": "bp", "unit": "mmHg", "byUser": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "value1": 131, "value2": 84, "takenAt": "2027-01-07T10:00:00.000Z", "circleId": "56eb10e7-f24f-4c2f-aa50-96678fb1f1f5", "correctedAt": "2027-01-07T10:00:00.000Z", "correctedBy": "8fb5d3b7-9f90-4439-9721-33c07d315a25", "mealContext": null}');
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
