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
	('J7sC-OI-ZjDDs06B6KLZM_jpCOOZ3oYG7yL-ZgIaQSw', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', '20239bc0-6410-48a7-bb15-9408f4d0475c');
INSERT INTO public.calendar_settings VALUES
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'calendarSettings', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 30, NULL, false, '{"id": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "holidayTraditions": []}');
INSERT INTO public.caregiver_profiles VALUES
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'caregiverProfile', '73ee62b3-470c-4189-9d80-191e9413383a', 55, NULL, false, '{"id": "73ee62b3-470c-4189-9d80-191e9413383a", "name": "Maria Santos", "active": true, "endDate": null, "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "startDate": "2026-01-01", "restWeekday": 6, "priorLeaveDays": null, "leaveDaysPerYear": null}'),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'caregiverProfile', 'ff0a03d9-94ac-4453-a405-56d45e69345c', 57, NULL, true, '{"id": "ff0a03d9-94ac-4453-a405-56d45e69345c", "name": "Maria Santos", "active": true, "endDate": null, "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "startDate": "2026-01-01", "restWeekday": 6, "priorLeaveDays": null, "leaveDaysPerYear": null}');
INSERT INTO public.caregivers VALUES
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'caregiver', 'ff0a03d9-94ac-4453-a405-56d45e69345c', 57, NULL, true, '{"id": "ff0a03d9-94ac-4453-a405-56d45e69345c", "name": "Maria Santos", "active": true, "origin": "foreign", "userId": null, "endDate": null, "payType": "hourly", "baseRate": 40, "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "createdAt": "2027-01-07T10:00:00.000Z", "editorIds": {}, "startDate": "2026-01-01", "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "payslipLocale": null, "priorLeaveDays": null, "visaExpiryDate": null, "documentCheckAt": null, "holidaysPerYear": null, "leaveDaysPerYear": 12, "permitExpiryDate": null, "employeeDeductPct": 10, "insuranceExpiryDate": null}'),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'caregiver', '73ee62b3-470c-4189-9d80-191e9413383a', 79, NULL, false, '{"id": "73ee62b3-470c-4189-9d80-191e9413383a", "name": "Maria Santos", "active": true, "origin": "foreign", "userId": null, "endDate": null, "payType": "hourly", "baseRate": 35.01, "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "createdAt": "2027-01-07T10:00:00.000Z", "editorIds": {"baseRate": "20239bc0-6410-48a7-bb15-9408f4d0475c", "visaExpiryDate": "20239bc0-6410-48a7-bb15-9408f4d0475c"}, "startDate": "2026-01-01", "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "payslipLocale": null, "priorLeaveDays": null, "visaExpiryDate": "2027-02-06", "documentCheckAt": "2027-01-23T06:00:00.000Z", "holidaysPerYear": null, "leaveDaysPerYear": 12, "permitExpiryDate": null, "employeeDeductPct": 10, "insuranceExpiryDate": null}');
INSERT INTO public.chat_credits VALUES
	('20239bc0-6410-48a7-bb15-9408f4d0475c', 0, '2267925f-e602-4f12-858b-f37e8cf3cb72');
INSERT INTO public.chat_messages VALUES
	('91e60e30-8d60-426c-b6e7-ce1683ce7455', 1, '979b98d1-2117-4e03-b7d0-d4249f0d0d57', 'asker', NULL, 'שאלה', '{"profile": {"birthYear": 1941}}', '2027-01-07 10:00:00+00'),
	('91e60e30-8d60-426c-b6e7-ce1683ce7455', 2, '7af38fce-9d49-4b59-bc3b-31eac8547b44', 'expert', '2831a434-a506-45ab-989a-89b2bfbc3d85', 'Ответ', NULL, '2027-01-07 10:00:00+00');
INSERT INTO public.chat_sessions VALUES
	('91e60e30-8d60-426c-b6e7-ce1683ce7455', '20239bc0-6410-48a7-bb15-9408f4d0475c', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', '2831a434-a506-45ab-989a-89b2bfbc3d85', 'labor', '2027-01-07 10:00:00+00', NULL, true, 2, 0, 0);
INSERT INTO public.circle_profiles VALUES
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'circle', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 9, NULL, false, '{"id": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "contacts": [{"id": "ad03c4b5-32ae-4c06-b386-47e3a2515058", "name": "Clinic", "phone": "04-000-0117", "relation": null}], "timezone": "Asia/Jerusalem", "allergies": "Penicillin, noted on 2027-01-07", "birthYear": null, "createdBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "conditions": "", "statusNote": "שלום مرحبا Привет 🌿 it''s \"quoted\"", "patientName": "Rivka Levi", "statusNoteAt": "2027-01-07T10:00:00.000Z", "statusNoteBy": "20239bc0-6410-48a7-bb15-9408f4d0475c"}');
INSERT INTO public.circles VALUES
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 79);
INSERT INTO public.commits VALUES
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 1, 1574865506, NULL, NULL, '[{"id": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "type": "circle"}, {"id": "20239bc0-6410-48a7-bb15-9408f4d0475c", "type": "member"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 2, 2139262408, NULL, NULL, '[{"id": "3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0", "type": "member"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 3, 843311034, NULL, NULL, '[{"id": "3af33ec1-351c-4c41-9e32-e21d5c502a41", "type": "member"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 4, 1424516284, NULL, NULL, '[{"id": "66c9582c-6e80-4aa0-a07b-30c3dd444206", "type": "member"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 5, 398479110, '20239bc0-6410-48a7-bb15-9408f4d0475c', '82567bea-201b-4e11-af25-a48e47f108e8', '[{"id": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "type": "circle"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 6, 216942210, '20239bc0-6410-48a7-bb15-9408f4d0475c', '780bca2e-dd5b-45f5-b17d-6e56bd5b2104', '[{"id": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "type": "circle"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 7, 411562884, '20239bc0-6410-48a7-bb15-9408f4d0475c', '34e61caf-6019-4017-9843-ccbaa22a60c7', '[{"id": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "type": "circle"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 8, 1582228606, '20239bc0-6410-48a7-bb15-9408f4d0475c', '3b378664-e8d5-46e3-af08-9728c4702ef1', '[{"id": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "type": "circle"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 9, 2100721049, '20239bc0-6410-48a7-bb15-9408f4d0475c', '040063ac-df68-4ac9-8f2e-9ac405c6fa53', '[{"id": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "type": "circle"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 10, 1153623111, '20239bc0-6410-48a7-bb15-9408f4d0475c', '4865d064-3191-4f37-a4cc-6909b5c16580', '[{"id": "b66d5d4c-e034-4588-a9d9-42b99bbe585e", "type": "vital"}, {"id": "a2c77588-94da-5dc0-a505-bcc45db6c316", "type": "vital"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 11, 2122353343, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'c068367d-45c1-4fca-95bc-7a0fdfec1fa2', '[{"id": "b66d5d4c-e034-4588-a9d9-42b99bbe585e", "type": "vital"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 12, 2030331319, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'ee774dd4-d769-43d5-9fd4-e7e5529a6f00', '[{"id": "b66d5d4c-e034-4588-a9d9-42b99bbe585e", "type": "vital"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 13, 1561199524, '20239bc0-6410-48a7-bb15-9408f4d0475c', '633159cd-77ad-4c2e-842d-b5d87ca093c1', '[{"id": "b66d5d4c-e034-4588-a9d9-42b99bbe585e", "type": "vital"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 14, 495309485, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'd2a38ce1-0484-429d-8bcd-e2da0b7f527e', '[{"id": "e050d8ca-f4d5-422a-8ee1-0473ecf561d4", "type": "note"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 15, 1224977480, '20239bc0-6410-48a7-bb15-9408f4d0475c', '67925584-6eef-449a-931b-399e9ff2cd2f', '[{"id": "e050d8ca-f4d5-422a-8ee1-0473ecf561d4", "type": "note"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 16, 369346316, '20239bc0-6410-48a7-bb15-9408f4d0475c', '334b535b-9222-4913-a8ee-ed264326c109', '[{"id": "e050d8ca-f4d5-422a-8ee1-0473ecf561d4", "type": "note"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 17, 1581604741, '20239bc0-6410-48a7-bb15-9408f4d0475c', '654ed34b-4bba-41ab-8daa-bf97214a5a33', '[{"id": "e050d8ca-f4d5-422a-8ee1-0473ecf561d4", "type": "note"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 18, 1130992981, '20239bc0-6410-48a7-bb15-9408f4d0475c', '693b7832-cea3-4b06-8b2a-5ea497599028', '[{"id": "d3a1e27e-9762-44f2-8301-0b8e264a887b", "type": "event"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 19, 2044179485, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'cb4cccf2-6481-4b1c-af4a-03c4707a7a31', '[{"id": "d3a1e27e-9762-44f2-8301-0b8e264a887b", "type": "event"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 20, 2130719330, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'e4539ac0-605c-4e29-9825-f49df7acd228', '[{"id": "d3a1e27e-9762-44f2-8301-0b8e264a887b", "type": "event"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 21, 1738962726, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'ea453c86-34d6-4c3c-a07b-5d66b483006d', '[{"id": "d3a1e27e-9762-44f2-8301-0b8e264a887b", "type": "event"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 22, 1502118572, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'e0ed51ee-3aec-41bf-a478-43a01be26c57', '[{"id": "d3a1e27e-9762-44f2-8301-0b8e264a887b", "type": "event"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 23, 1277785950, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'e2ab71c2-8496-4ea7-82dc-22c39f34ac07', '[{"id": "d3a1e27e-9762-44f2-8301-0b8e264a887b", "type": "event"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 24, 1377614781, '20239bc0-6410-48a7-bb15-9408f4d0475c', '6d2f2d02-5c90-44b1-b4a8-079bc7727e31', '[{"id": "d3a1e27e-9762-44f2-8301-0b8e264a887b", "type": "event"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 25, 1576200229, '20239bc0-6410-48a7-bb15-9408f4d0475c', '8ca8afec-23ef-4ee9-88c1-b2286d1cb20f', '[{"id": "d3a1e27e-9762-44f2-8301-0b8e264a887b", "type": "event"}, {"id": "481df15e-78c6-5754-a90a-175f464391eb", "type": "event"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 26, 1114990339, '20239bc0-6410-48a7-bb15-9408f4d0475c', '94916aa1-a053-4178-af89-b93c382ca0aa', '[{"id": "d3a1e27e-9762-44f2-8301-0b8e264a887b", "type": "event"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 27, 203064838, '20239bc0-6410-48a7-bb15-9408f4d0475c', '7783921c-1e80-485c-9baa-1261db651726', '[{"id": "d3a1e27e-9762-44f2-8301-0b8e264a887b", "type": "event"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 28, 907556213, '20239bc0-6410-48a7-bb15-9408f4d0475c', '8141ecbe-59c7-4dcd-8f7e-5dbaab8cf523', '[{"id": "d3a1e27e-9762-44f2-8301-0b8e264a887b", "type": "event"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 29, 1560265452, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'c6b59915-b434-442d-8147-2551eff51dc7', '[{"id": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "type": "calendarSettings"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 30, 2094450166, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'ded629d6-7c35-4f31-927a-b2701f843283', '[{"id": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "type": "calendarSettings"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 31, 946804298, '20239bc0-6410-48a7-bb15-9408f4d0475c', '2e4117aa-d579-4459-840f-36a1583e6212', '[{"id": "3d51d05b-8acf-4a71-bc19-15ed6fd1e5e0", "type": "medication"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 32, 30970643, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'de7dc9e2-1e6f-45c2-8126-98c7043d2e04', '[{"id": "19d3ca34-da81-532d-91b0-5752ed8e89b6", "type": "doseEvent"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 33, 78276457, '20239bc0-6410-48a7-bb15-9408f4d0475c', '6d4b3724-4fc2-49c2-8021-92d26a5ebfb0', '[{"id": "19d3ca34-da81-532d-91b0-5752ed8e89b6", "type": "doseEvent"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 34, 1221310331, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'f8bad865-84d1-48d8-a210-825d1eb48189', '[{"id": "19d3ca34-da81-532d-91b0-5752ed8e89b6", "type": "doseEvent"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 35, 365600705, '20239bc0-6410-48a7-bb15-9408f4d0475c', '6bed88d0-ffab-498f-be8a-0ebcc459ece6', '[{"id": "19d3ca34-da81-532d-91b0-5752ed8e89b6", "type": "doseEvent"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 36, 180926511, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'd4c0c682-365c-408e-bd65-45a674e9bd6e', '[{"id": "4bcdfd69-5cb2-5e9a-b59b-562bbf54621f", "type": "doseEvent"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 37, 160400871, '20239bc0-6410-48a7-bb15-9408f4d0475c', '5fdd2029-ccf5-458f-af82-0f6681ef0eb5', '[{"id": "3d51d05b-8acf-4a71-bc19-15ed6fd1e5e0", "type": "medication"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 38, 145370908, '20239bc0-6410-48a7-bb15-9408f4d0475c', '14a11320-3dde-4459-8593-c539c824c16c', '[{"id": "154c3098-8718-43c4-9eec-b320e80c963f", "type": "medication"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 39, 1187173112, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'b206277d-8ebe-4b1f-975f-94444982c3e8', '[{"id": "4fcb5133-9bba-4df6-b6d3-e290b2f7374c", "type": "doseEvent"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 40, 1419207164, '20239bc0-6410-48a7-bb15-9408f4d0475c', '2a8a0c26-0787-43d7-b451-07caefc96b1b', '[{"id": "154c3098-8718-43c4-9eec-b320e80c963f", "type": "medication"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 41, 1270268887, '20239bc0-6410-48a7-bb15-9408f4d0475c', '34fd0e60-2f1e-426f-9225-91f10a2ec790', '[{"id": "154c3098-8718-43c4-9eec-b320e80c963f", "type": "medication"}, {"id": "154c3098-8718-43c4-9eec-b320e80c963f", "type": "deletedMedication"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 42, 1929158703, '20239bc0-6410-48a7-bb15-9408f4d0475c', '4232ad2a-a56d-4f3e-b113-f4337c5b3bd6', '[{"id": "154c3098-8718-43c4-9eec-b320e80c963f", "type": "medication"}, {"id": "154c3098-8718-43c4-9eec-b320e80c963f", "type": "deletedMedication"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 43, 470779204, '20239bc0-6410-48a7-bb15-9408f4d0475c', '717618c7-1181-4ecb-91f8-20961ea7ed7b', '[{"id": "782410a1-e0c2-490a-baaa-04898afa669d", "type": "medication"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 44, 1733279223, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'b3328b65-fb0d-4ff7-bb9e-227ce530dc7e', '[{"id": "782410a1-e0c2-490a-baaa-04898afa669d", "type": "medication"}, {"id": "782410a1-e0c2-490a-baaa-04898afa669d", "type": "deletedMedication"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 45, 1988538356, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'd3192fd6-5d25-4b25-8be8-64fe88648dd6', '[{"id": "4b903fa1-6c6e-41d9-bf1c-8da77d700e74", "type": "taskTemplate"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 46, 1085916725, '20239bc0-6410-48a7-bb15-9408f4d0475c', '067f62e5-7efe-4a12-9c65-dd3310804b4f', '[{"id": "822a6421-a7d9-5f7a-b2ec-e9d225178912", "type": "taskInstance"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 47, 944887592, '20239bc0-6410-48a7-bb15-9408f4d0475c', '6381daea-e7e1-4b79-9bc7-ee02df66fa3c', '[{"id": "4b903fa1-6c6e-41d9-bf1c-8da77d700e74", "type": "taskTemplate"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 48, 1167154595, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'a9d60122-54e0-49a7-b367-06d85c81b922', '[{"id": "4b903fa1-6c6e-41d9-bf1c-8da77d700e74", "type": "taskTemplate"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 49, 14261236, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'b51d6e96-3108-4cc5-bcb4-ad6c27f3b84a', '[{"id": "4b903fa1-6c6e-41d9-bf1c-8da77d700e74", "type": "taskTemplate"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 50, 1167342309, '20239bc0-6410-48a7-bb15-9408f4d0475c', '661a6901-7baa-4f61-a5f8-18e1ab01ed5f', '[{"id": "d1d6c14c-3219-4734-987d-919d0df22f44", "type": "taskInstance"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 60, 1699038443, '20239bc0-6410-48a7-bb15-9408f4d0475c', '4f33cf79-8513-4374-a0e8-fafe2d06bf5d', '[{"id": "4e05c9d3-b8f5-4207-8184-f5d36eeff9e0", "type": "shift"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 61, 699956847, '20239bc0-6410-48a7-bb15-9408f4d0475c', '27699630-db69-41de-b5a8-6f9d0927bdb7', '[{"id": "4e05c9d3-b8f5-4207-8184-f5d36eeff9e0", "type": "shift"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 62, 1570539857, '20239bc0-6410-48a7-bb15-9408f4d0475c', '26cb42e9-89f5-473c-8168-5d2f1ada1b68', '[{"id": "4e05c9d3-b8f5-4207-8184-f5d36eeff9e0", "type": "shift"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 63, 1710441097, '20239bc0-6410-48a7-bb15-9408f4d0475c', '98d20c9f-a8c0-4c2e-a780-0e2f177f61fd', '[{"id": "1b4e0753-1b7a-4f45-ac61-558499d2a652", "type": "shift"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 64, 1910050798, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'cc193870-6553-4698-9747-17417ac7e492', '[{"id": "1b4e0753-1b7a-4f45-ac61-558499d2a652", "type": "shift"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 65, 1850855605, '20239bc0-6410-48a7-bb15-9408f4d0475c', '21453dc4-cd6a-48bf-a954-9bcb805c0f38', '[{"id": "1b4e0753-1b7a-4f45-ac61-558499d2a652", "type": "shift"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 66, 1887825742, '20239bc0-6410-48a7-bb15-9408f4d0475c', '56da858e-add1-4feb-b95c-a9c86d4f9ce8', '[{"id": "ea26ffa7-0761-4531-a3ab-ab2b8350dafa", "type": "expense"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 67, 1777534716, '20239bc0-6410-48a7-bb15-9408f4d0475c', '1375c8a5-fadb-4910-a2c6-c93b23049dea', '[{"id": "ea26ffa7-0761-4531-a3ab-ab2b8350dafa", "type": "expense"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 68, 1036023432, '20239bc0-6410-48a7-bb15-9408f4d0475c', '7e81ab53-7818-4d88-8674-cd14644215bd', '[{"id": "ea26ffa7-0761-4531-a3ab-ab2b8350dafa", "type": "expense"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 69, 2022385228, '20239bc0-6410-48a7-bb15-9408f4d0475c', '51aa224e-13e9-433e-9b8f-e67816cd2810', '[{"id": "ea26ffa7-0761-4531-a3ab-ab2b8350dafa", "type": "expense"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 70, 845113737, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'ca7c0324-74db-4be2-ad19-0f6c6c521efc', '[{"id": "1c0be573-11c3-4e4c-8fb1-199046e7e4ea", "type": "payslip"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 71, 1710131212, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'c87fcae4-fb59-4bcc-bb5e-7bb0e269baf9', '[{"id": "1c0be573-11c3-4e4c-8fb1-199046e7e4ea", "type": "payslip"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 72, 919465038, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'c6e8f188-c4f5-4013-b64e-a3c6929302e9', '[{"id": "c6639c78-236a-569a-82a2-f71473d0662a", "type": "expense"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 73, 943168501, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'bc895914-e53b-42c2-8b9b-588098516fa4', '[{"id": "291906ea-8971-4576-9889-72fcb18614fb", "type": "expense"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 74, 551354825, '20239bc0-6410-48a7-bb15-9408f4d0475c', '02918e60-b54b-45de-9270-168a557fbe0a', '[{"id": "291906ea-8971-4576-9889-72fcb18614fb", "type": "expense"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 76, 661414542, '3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0', 'e24c7874-2dc0-4c0c-8999-52ff078c2953', '[{"id": "2750832a-2f08-46c4-b0c0-83a2c0575ddb", "type": "expense"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 77, 1206715605, '3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0', 'f4dcd073-a635-49ca-82f0-1e1ea92975e4', '[{"id": "2750832a-2f08-46c4-b0c0-83a2c0575ddb", "type": "expense"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 78, 595717654, NULL, NULL, '[{"id": "4bcdfd69-5cb2-5e9a-b59b-562bbf54621f", "type": "doseEvent"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 51, 1257318867, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'bff10c0a-4c74-4913-b9fc-8bacb61dbcb1', '[{"id": "d1d6c14c-3219-4734-987d-919d0df22f44", "type": "taskInstance"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 52, 436815440, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'dcd8e6da-ac4a-4fa7-84ed-b49304c7e503', '[{"id": "d1d6c14c-3219-4734-987d-919d0df22f44", "type": "taskInstance"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 53, 77628750, '20239bc0-6410-48a7-bb15-9408f4d0475c', '5cd5c5c0-e72c-4e8c-bb6c-30c191eae780', '[{"id": "d1d6c14c-3219-4734-987d-919d0df22f44", "type": "taskInstance"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 54, 434426064, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'daa1efd7-0a34-4f5d-bb7f-8db20709dade', '[{"id": "73ee62b3-470c-4189-9d80-191e9413383a", "type": "caregiver"}, {"id": "73ee62b3-470c-4189-9d80-191e9413383a", "type": "caregiverProfile"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 55, 1322690826, '20239bc0-6410-48a7-bb15-9408f4d0475c', '03ed754c-ec71-4cf8-a56f-45574db9af44', '[{"id": "73ee62b3-470c-4189-9d80-191e9413383a", "type": "caregiver"}, {"id": "73ee62b3-470c-4189-9d80-191e9413383a", "type": "caregiverProfile"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 56, 955604102, '20239bc0-6410-48a7-bb15-9408f4d0475c', '9a448c4a-9d48-4c20-bd97-c9bb055048bf', '[{"id": "ff0a03d9-94ac-4453-a405-56d45e69345c", "type": "caregiver"}, {"id": "ff0a03d9-94ac-4453-a405-56d45e69345c", "type": "caregiverProfile"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 57, 252791296, '20239bc0-6410-48a7-bb15-9408f4d0475c', 'fc3fda04-4199-4cf8-8281-5a807fffc47f', '[{"id": "ff0a03d9-94ac-4453-a405-56d45e69345c", "type": "caregiver"}, {"id": "ff0a03d9-94ac-4453-a405-56d45e69345c", "type": "caregiverProfile"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 58, 1424578699, '20239bc0-6410-48a7-bb15-9408f4d0475c', '205a0de7-9dba-4d81-9360-84eecc2b115d', '[{"id": "4e05c9d3-b8f5-4207-8184-f5d36eeff9e0", "type": "shift"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 59, 61633086, '20239bc0-6410-48a7-bb15-9408f4d0475c', '0212586f-2f83-44c5-b4df-42aad7add943', '[{"id": "4e05c9d3-b8f5-4207-8184-f5d36eeff9e0", "type": "shift"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 75, 1846198419, '20239bc0-6410-48a7-bb15-9408f4d0475c', '879d7fce-c32e-4902-a152-257139468c76', '[{"id": "66c9582c-6e80-4aa0-a07b-30c3dd444206", "type": "member"}]', NULL),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 79, 1243205780, NULL, NULL, '[{"id": "73ee62b3-470c-4189-9d80-191e9413383a", "type": "caregiver"}]', NULL);
INSERT INTO public.deleted_medications VALUES
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'deletedMedication', '154c3098-8718-43c4-9eec-b320e80c963f', 42, NULL, true, '{"id": "154c3098-8718-43c4-9eec-b320e80c963f", "name": "Paracetamol", "times": [], "active": false, "endDate": null, "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "doseText": "500 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "deletedAt": "2027-01-07T10:00:00.000Z", "deletedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "frequency": "asNeeded", "revisions": [{"times": [], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "asNeeded", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [{"id": "2a8a0c26-0787-43d7-b451-07caefc96b1b", "from": "2027-01-07T10:00:00.000Z", "until": null, "byUser": "20239bc0-6410-48a7-bb15-9408f4d0475c", "status": "paused", "resumedBy": null}], "previousVersions": []}'),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'deletedMedication', '782410a1-e0c2-490a-baaa-04898afa669d', 44, NULL, false, '{"id": "782410a1-e0c2-490a-baaa-04898afa669d", "name": "Amlodipine", "times": ["20:00"], "active": true, "endDate": null, "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "doseText": "5 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "deletedAt": "2027-01-07T10:00:00.000Z", "deletedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "frequency": "daily", "revisions": [{"times": ["20:00"], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "daily", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [], "previousVersions": []}');
INSERT INTO public.dose_checks VALUES
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', '2027-01-08 11:30:00+00');
INSERT INTO public.dose_events VALUES
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'doseEvent', '19d3ca34-da81-532d-91b0-5752ed8e89b6', 35, '2027-01-07T10:30:00.000Z', false, '{"id": "19d3ca34-da81-532d-91b0-5752ed8e89b6", "date": "2027-01-07", "name": "Ramipril", "note": null, "time": "12:30", "marks": [{"id": "de7dc9e2-1e6f-45c2-8126-98c7043d2e04", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": "2027-01-07T10:00:00.000Z", "retractedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c"}, {"id": "f8bad865-84d1-48d8-a210-825d1eb48189", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": "2027-01-07T10:00:00.000Z", "retractedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c"}, {"id": "6bed88d0-ffab-498f-be8a-0ebcc459ece6", "note": null, "state": "given", "actedAt": "2027-01-07T09:50:00.000Z", "actedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": null, "retractedBy": null}], "state": "given", "actedAt": "2027-01-07T09:50:00.000Z", "actedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "movedBy": null, "doseText": "5 mg", "isAlerted": false, "scheduledAt": "2027-01-07T10:30:00.000Z", "medicationId": "3d51d05b-8acf-4a71-bc19-15ed6fd1e5e0"}'),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'doseEvent', '4fcb5133-9bba-4df6-b6d3-e290b2f7374c', 39, '2027-01-07T10:00:00.000Z', false, '{"id": "4fcb5133-9bba-4df6-b6d3-e290b2f7374c", "date": "2027-01-07", "name": "Paracetamol", "note": null, "time": null, "marks": [{"id": "b206277d-8ebe-4b1f-975f-94444982c3e8", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "doseText": "500 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": null, "retractedBy": null}], "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "movedBy": null, "doseText": "500 mg", "isAlerted": false, "scheduledAt": "2027-01-07T10:00:00.000Z", "medicationId": "154c3098-8718-43c4-9eec-b320e80c963f"}'),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'doseEvent', '4bcdfd69-5cb2-5e9a-b59b-562bbf54621f', 78, '2027-01-07T19:00:00.000Z', false, '{"id": "4bcdfd69-5cb2-5e9a-b59b-562bbf54621f", "date": "2027-01-07", "name": "Ramipril", "note": null, "time": "20:00", "marks": [], "state": "missed", "actedAt": null, "actedBy": null, "movedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "doseText": "10 mg", "isAlerted": true, "scheduledAt": "2027-01-07T19:00:00.000Z", "medicationId": "3d51d05b-8acf-4a71-bc19-15ed6fd1e5e0"}');
INSERT INTO public.events VALUES
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'event', '481df15e-78c6-5754-a90a-175f464391eb', 25, '2027-01-15', false, '{"id": "481df15e-78c6-5754-a90a-175f464391eb", "end": "2027-01-12T14:00:00.000Z", "type": "treatment", "notes": null, "start": "2027-01-12T13:00:00.000Z", "title": "Physiotherapy", "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "isAllDay": false, "lastDate": "2027-01-15", "location": null, "timezone": "Asia/Jerusalem", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "firstDate": "2027-01-12", "overrides": {}, "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "anchorDate": "2027-01-07", "assigneeId": null, "recurrence": {"interval": 1, "weekdays": null, "frequency": "daily", "untilDate": "2027-01-15", "monthlyMode": null, "occurrenceCount": null}, "reminderMin": 30, "continuation": null, "repeatEndDate": "2027-01-15"}'),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'event', 'd3a1e27e-9762-44f2-8301-0b8e264a887b', 28, '2027-01-11', false, '{"id": "d3a1e27e-9762-44f2-8301-0b8e264a887b", "end": "2027-01-07T14:00:00.000Z", "type": "treatment", "notes": "Bring the walker", "start": "2027-01-07T13:00:00.000Z", "title": "Physiotherapy", "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "isAllDay": false, "lastDate": "2027-01-11", "location": null, "timezone": "Asia/Jerusalem", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "firstDate": "2027-01-07", "overrides": {"2027-01-08": {"updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c"}, "2027-01-09": {"location": "Room 4", "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c"}, "2027-01-10": {"updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c"}}, "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "anchorDate": "2027-01-07", "assigneeId": null, "recurrence": {"interval": 1, "weekdays": null, "frequency": "daily", "untilDate": "2027-01-11", "monthlyMode": null, "occurrenceCount": null}, "reminderMin": null, "continuation": {"id": "481df15e-78c6-5754-a90a-175f464391eb", "date": "2027-01-12"}, "repeatEndDate": "2027-01-11"}');
INSERT INTO public.expenses VALUES
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'expense', 'ea26ffa7-0761-4531-a3ab-ab2b8350dafa', 69, '2027-01-07', false, '{"id": "ea26ffa7-0761-4531-a3ab-ab2b8350dafa", "date": "2027-01-07", "note": "Pharmacy", "amount": 604.9, "payerId": null, "category": "medical", "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "editorIds": {"note": "20239bc0-6410-48a7-bb15-9408f4d0475c"}, "payslipId": null, "receiptPath": null}'),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'expense', 'c6639c78-236a-569a-82a2-f71473d0662a', 72, '2027-01-07', false, '{"id": "c6639c78-236a-569a-82a2-f71473d0662a", "date": "2027-01-07", "note": null, "amount": 393.34, "payerId": "20239bc0-6410-48a7-bb15-9408f4d0475c", "category": "caregiver", "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "editorIds": {}, "payslipId": "1c0be573-11c3-4e4c-8fb1-199046e7e4ea", "receiptPath": null}'),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'expense', '291906ea-8971-4576-9889-72fcb18614fb', 74, '2027-01-07', false, '{"id": "291906ea-8971-4576-9889-72fcb18614fb", "date": "2027-01-07", "note": null, "amount": 100, "payerId": null, "category": "medical", "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "editorIds": {}, "payslipId": null, "receiptPath": "88fd65a7-a73e-456f-8152-e18a73796847.jpg"}'),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'expense', '2750832a-2f08-46c4-b0c0-83a2c0575ddb', 77, '2027-01-07', true, '{"id": "2750832a-2f08-46c4-b0c0-83a2c0575ddb", "date": "2027-01-07", "note": null, "amount": 100, "payerId": null, "category": "medical", "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0", "editorIds": {}, "payslipId": null, "receiptPath": null}');
INSERT INTO public.experts VALUES
	('2831a434-a506-45ab-989a-89b2bfbc3d85', '{medical,nursing,legal,labor}');
INSERT INTO public.invites VALUES
	('72FUFUJT', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'family', '2027-01-14 10:00:00.169+00', '2c72a656-d760-490e-aaec-0aa8937e1b89'),
	('UKWB99FY', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'caregiver', '2027-01-14 10:00:00.243+00', '392f0aea-d5f1-4e47-b961-0155377c6f20');
INSERT INTO public.kysely_migration VALUES
	('001-core', '2027-01-08T04:28:09.269Z'),
	('002-notifications', '2027-01-08T04:28:09.273Z'),
	('003-vitals', '2027-01-08T04:28:09.277Z'),
	('004-calendar', '2027-01-08T04:28:09.289Z'),
	('005-medications', '2027-01-08T04:28:09.308Z'),
	('006-tasks', '2027-01-08T04:28:09.318Z'),
	('007-notes', '2027-01-08T04:28:09.321Z'),
	('008-payroll', '2027-01-08T04:28:09.343Z'),
	('009-expenses', '2027-01-08T04:28:09.350Z'),
	('010-chat', '2027-01-08T04:28:09.364Z'),
	('011-members', '2027-01-08T04:28:09.368Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.medications VALUES
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'medication', '3d51d05b-8acf-4a71-bc19-15ed6fd1e5e0', 37, NULL, false, '{"id": "3d51d05b-8acf-4a71-bc19-15ed6fd1e5e0", "name": "Ramipril", "times": ["12:30", "20:00"], "active": true, "endDate": null, "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "doseText": "10 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "frequency": "daily", "revisions": [{"times": ["12:30", "20:00"], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "daily", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [], "previousVersions": [{"name": "Ramipril", "times": ["12:30", "20:00"], "until": "2027-01-07T10:00:00.000Z", "endDate": null, "doseText": "5 mg", "frequency": "daily", "startDate": "2027-01-07", "repeatDays": [], "replacedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "intervalDays": null}]}'),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'medication', '154c3098-8718-43c4-9eec-b320e80c963f', 42, NULL, false, '{"id": "154c3098-8718-43c4-9eec-b320e80c963f", "name": "Paracetamol", "times": [], "active": false, "endDate": null, "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "doseText": "500 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "frequency": "asNeeded", "revisions": [{"times": [], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "asNeeded", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [{"id": "2a8a0c26-0787-43d7-b451-07caefc96b1b", "from": "2027-01-07T10:00:00.000Z", "until": null, "byUser": "20239bc0-6410-48a7-bb15-9408f4d0475c", "status": "paused", "resumedBy": null}], "previousVersions": []}'),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'medication', '782410a1-e0c2-490a-baaa-04898afa669d', 44, NULL, true, '{"id": "782410a1-e0c2-490a-baaa-04898afa669d", "name": "Amlodipine", "times": ["20:00"], "active": true, "endDate": null, "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "doseText": "5 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "frequency": "daily", "revisions": [{"times": ["20:00"], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "daily", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [], "previousVersions": []}');
INSERT INTO public.members VALUES
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'member', '20239bc0-6410-48a7-bb15-9408f4d0475c', 1, NULL, false, '{"id": "20239bc0-6410-48a7-bb15-9408f4d0475c", "role": "admin", "userId": "20239bc0-6410-48a7-bb15-9408f4d0475c", "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "joinedAt": "2027-01-07T10:00:00.142Z", "caregiverId": null, "displayName": "Dana Levi"}'),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'member', '3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0', 2, NULL, false, '{"id": "3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0", "role": "family", "userId": "3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0", "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "joinedAt": "2027-01-07T10:00:00.216Z", "caregiverId": null, "displayName": "Yossi Levi"}'),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'member', '3af33ec1-351c-4c41-9e32-e21d5c502a41', 3, NULL, false, '{"id": "3af33ec1-351c-4c41-9e32-e21d5c502a41", "role": "caregiver", "userId": "3af33ec1-351c-4c41-9e32-e21d5c502a41", "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "joinedAt": "2027-01-07T10:00:00.297Z", "caregiverId": null, "displayName": "Maria Santos"}'),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'member', '66c9582c-6e80-4aa0-a07b-30c3dd444206', 75, NULL, true, '{"id": "66c9582c-6e80-4aa0-a07b-30c3dd444206", "role": "professional", "userId": "66c9582c-6e80-4aa0-a07b-30c3dd444206", "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "joinedAt": "2027-01-07T10:00:00.370Z", "caregiverId": null, "displayName": ""}');
INSERT INTO public.notes VALUES
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'note', 'e050d8ca-f4d5-422a-8ee1-0473ecf561d4', 17, '2027-01-07T10:00:00.000Z', false, '{"id": "e050d8ca-f4d5-422a-8ee1-0473ecf561d4", "kind": "handover", "text": "שלום مرحبا Привет 🌿 it''s \"quoted\"", "byRole": "admin", "byUser": "20239bc0-6410-48a7-bb15-9408f4d0475c", "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "editedAt": "2027-01-07T10:00:00.000Z", "editedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "writtenAt": "2027-01-07T10:00:00.000Z"}');
INSERT INTO public.notifications VALUES
	('cafe6261-a2d4-4d0f-a4bb-52da8a6859c6', '20239bc0-6410-48a7-bb15-9408f4d0475c', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'memberJoined', 'member-joined:3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0:2027-01-07T10:00:00.216Z', '3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:00.216+00', NULL),
	('87a2fd38-20a0-4be0-a1ef-51707452cecf', '20239bc0-6410-48a7-bb15-9408f4d0475c', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'memberJoined', 'member-joined:3af33ec1-351c-4c41-9e32-e21d5c502a41:2027-01-07T10:00:00.297Z', '3af33ec1-351c-4c41-9e32-e21d5c502a41', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:00.297+00', NULL),
	('0ca83aba-bce7-46ef-ba63-6391005f11f5', '20239bc0-6410-48a7-bb15-9408f4d0475c', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'memberJoined', 'member-joined:66c9582c-6e80-4aa0-a07b-30c3dd444206:2027-01-07T10:00:00.370Z', '66c9582c-6e80-4aa0-a07b-30c3dd444206', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:00.37+00', NULL),
	('96f8d72d-6e74-4a09-856e-bcd5de3e28fc', '66c9582c-6e80-4aa0-a07b-30c3dd444206', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'note', 'note:e050d8ca-f4d5-422a-8ee1-0473ecf561d4', '20239bc0-6410-48a7-bb15-9408f4d0475c', '{admin,family,caregiver,professional}', '/notes/e050d8ca-f4d5-422a-8ee1-0473ecf561d4', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('1ca412fe-80fb-41d3-8e6a-504a7d2ef21e', '3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'note', 'note:e050d8ca-f4d5-422a-8ee1-0473ecf561d4', '20239bc0-6410-48a7-bb15-9408f4d0475c', '{admin,family,caregiver,professional}', '/notes/e050d8ca-f4d5-422a-8ee1-0473ecf561d4', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('3fa60c40-215e-4590-9c21-788b0b4f2ef9', '3af33ec1-351c-4c41-9e32-e21d5c502a41', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'note', 'note:e050d8ca-f4d5-422a-8ee1-0473ecf561d4', '20239bc0-6410-48a7-bb15-9408f4d0475c', '{admin,family,caregiver,professional}', '/notes/e050d8ca-f4d5-422a-8ee1-0473ecf561d4', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('f37bb877-ac66-42e3-bf9a-d55385f66ae1', '3af33ec1-351c-4c41-9e32-e21d5c502a41', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'medicationChanged', 'medication.changed:2e4117aa-d579-4459-840f-36a1583e6212', '20239bc0-6410-48a7-bb15-9408f4d0475c', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('769636c3-15de-46e5-82fa-e910f6a39c9c', '3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'medicationChanged', 'medication.changed:2e4117aa-d579-4459-840f-36a1583e6212', '20239bc0-6410-48a7-bb15-9408f4d0475c', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('f7d1b039-249d-4c3b-9fac-4ab9b57db27c', '3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'doseMarked', 'dose.marked:2027-01-07T10:30:00.000Z:given:0:0', '20239bc0-6410-48a7-bb15-9408f4d0475c', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "سُجِّل إعطاء جرعة الساعة 12:30.", "title": "أُعطيت جرعة"}, "en": {"body": "A dose for 12:30 was recorded as given.", "title": "Dose given"}, "he": {"body": "נרשם שניתנה מנה של 12:30.", "title": "מנה ניתנה"}, "ru": {"body": "Дано лекарство, назначенное на 12:30.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('b4eac55e-1ccf-49d8-8f4d-ac3ec7f9f288', '3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'doseUndone', 'dose.retracted:6d4b3724-4fc2-49c2-8021-92d26a5ebfb0', '20239bc0-6410-48a7-bb15-9408f4d0475c', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "أُلغي تسجيل إعطاء جرعة الساعة 12:30. يُرجى السؤال قبل إعطائها.", "title": "أُلغي تسجيل"}, "en": {"body": "A dose for 12:30 is no longer recorded as given. Ask before giving it.", "title": "A mark was undone"}, "he": {"body": "בוטל הסימון ״ניתנה״ למנה של 12:30. יש לברר לפני שנותנים.", "title": "סימון בוטל"}, "ru": {"body": "С приёма в 12:30 снята отметка «Дано». Уточните, прежде чем давать лекарство.", "title": "Отметка снята"}}', '2027-01-07 10:00:00+00', NULL),
	('6df2e64f-0446-4b5c-9980-41fd68002766', '3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'doseMarked', 'dose.marked:2027-01-07T10:30:00.000Z:given:0:1', '20239bc0-6410-48a7-bb15-9408f4d0475c', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "سُجِّل إعطاء جرعة الساعة 12:30.", "title": "أُعطيت جرعة"}, "en": {"body": "A dose for 12:30 was recorded as given.", "title": "Dose given"}, "he": {"body": "נרשם שניתנה מנה של 12:30.", "title": "מנה ניתנה"}, "ru": {"body": "Дано лекарство, назначенное на 12:30.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('0e604dd9-ad13-427d-8844-b745020ae8a5', '3af33ec1-351c-4c41-9e32-e21d5c502a41', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'medicationChanged', 'medication.changed:2a8a0c26-0787-43d7-b451-07caefc96b1b', '20239bc0-6410-48a7-bb15-9408f4d0475c', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "أُوقف علاج مؤقتًا"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication paused"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "טיפול תרופתי הושהה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Приём поставлен на паузу"}}', '2027-01-07 10:00:00+00', NULL),
	('582ce4b3-a4da-428c-94d6-304e43c119ee', '3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'medicationChanged', 'medication.changed:2a8a0c26-0787-43d7-b451-07caefc96b1b', '20239bc0-6410-48a7-bb15-9408f4d0475c', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "أُوقف علاج مؤقتًا"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication paused"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "טיפול תרופתי הושהה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Приём поставлен на паузу"}}', '2027-01-07 10:00:00+00', NULL),
	('daa6d2fb-2405-46dc-9925-2975666673a6', '3af33ec1-351c-4c41-9e32-e21d5c502a41', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'medicationChanged', 'medication.changed:34fd0e60-2f1e-426f-9225-91f10a2ec790', '20239bc0-6410-48a7-bb15-9408f4d0475c', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "حُذف دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication deleted"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תרופה נמחקה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Лекарство удалено"}}', '2027-01-07 10:00:00+00', NULL),
	('828f69fc-86c0-4cdc-8b5b-f9a910f4fbe1', '3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'medicationChanged', 'medication.changed:34fd0e60-2f1e-426f-9225-91f10a2ec790', '20239bc0-6410-48a7-bb15-9408f4d0475c', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "حُذف دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication deleted"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תרופה נמחקה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Лекарство удалено"}}', '2027-01-07 10:00:00+00', NULL),
	('05130198-c57a-4f81-a8f5-08dc4f2a5ff6', '3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'medicationChanged', 'medication.changed:4232ad2a-a56d-4f3e-b113-f4337c5b3bd6', '20239bc0-6410-48a7-bb15-9408f4d0475c', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('dc1ba0a1-190c-4e8a-b406-9276eaf415fb', '3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'medicationChanged', 'medication.changed:717618c7-1181-4ecb-91f8-20961ea7ed7b', '20239bc0-6410-48a7-bb15-9408f4d0475c', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('585bb6ba-9713-48d6-8b9a-ce82453c96df', '3af33ec1-351c-4c41-9e32-e21d5c502a41', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'medicationChanged', 'medication.changed:b3328b65-fb0d-4ff7-bb9e-227ce530dc7e', '20239bc0-6410-48a7-bb15-9408f4d0475c', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "حُذف دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication deleted"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תרופה נמחקה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Лекарство удалено"}}', '2027-01-07 10:00:00+00', NULL),
	('c3386066-fb5d-46b8-90e7-21bc776e4d82', '3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'medicationChanged', 'medication.changed:b3328b65-fb0d-4ff7-bb9e-227ce530dc7e', '20239bc0-6410-48a7-bb15-9408f4d0475c', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "حُذف دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication deleted"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תרופה נמחקה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Лекарство удалено"}}', '2027-01-07 10:00:00+00', NULL),
	('2a6f31e8-d2e7-420d-b117-88df5391f10c', '3af33ec1-351c-4c41-9e32-e21d5c502a41', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'medicationChanged', 'medication.changed:5fdd2029-ccf5-458f-af82-0f6681ef0eb5', '20239bc0-6410-48a7-bb15-9408f4d0475c', '{admin,family,caregiver}', '/medications/3d51d05b-8acf-4a71-bc19-15ed6fd1e5e0', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "عُدّل دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication changed"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "שינוי בתרופה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Назначение изменено"}}', '2027-01-07 10:00:00+00', NULL),
	('6f5be48c-88fd-4b6f-9056-3a95637db05a', '3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'medicationChanged', 'medication.changed:5fdd2029-ccf5-458f-af82-0f6681ef0eb5', '20239bc0-6410-48a7-bb15-9408f4d0475c', '{admin,family,caregiver}', '/medications/3d51d05b-8acf-4a71-bc19-15ed6fd1e5e0', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "عُدّل دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication changed"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "שינוי בתרופה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Назначение изменено"}}', '2027-01-07 10:00:00+00', NULL),
	('7f6653b6-4350-44be-a91a-9c362970174c', '3af33ec1-351c-4c41-9e32-e21d5c502a41', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'medicationChanged', 'medication.changed:14a11320-3dde-4459-8593-c539c824c16c', '20239bc0-6410-48a7-bb15-9408f4d0475c', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('868bd1c1-767b-466d-bf84-5fd167aaf528', '3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'medicationChanged', 'medication.changed:14a11320-3dde-4459-8593-c539c824c16c', '20239bc0-6410-48a7-bb15-9408f4d0475c', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('14eeab2d-1804-4e11-b27b-6a6c4db6164a', '3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'doseMarked', 'dose.marked:4fcb5133-9bba-4df6-b6d3-e290b2f7374c', '20239bc0-6410-48a7-bb15-9408f4d0475c', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "أُعطيت جرعة عند الحاجة الساعة 12:00.", "title": "أُعطيت جرعة"}, "en": {"body": "An as-needed dose was given at 12:00.", "title": "Dose given"}, "he": {"body": "מנה לפי הצורך ניתנה ב־12:00.", "title": "מנה ניתנה"}, "ru": {"body": "Лекарство по необходимости дано в 12:00.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('c13fd1bc-5e41-4142-9780-45ff9df1b5df', '2831a434-a506-45ab-989a-89b2bfbc3d85', NULL, 'chatReply', 'chatReply/91e60e30-8d60-426c-b6e7-ce1683ce7455/979b98d1-2117-4e03-b7d0-d4249f0d0d57', NULL, NULL, '/console/91e60e30-8d60-426c-b6e7-ce1683ce7455', '{"ar": {"body": "هناك سؤال بانتظار الرد.", "title": "رسالة جديدة"}, "en": {"body": "Open the console to answer.", "title": "New message"}, "he": {"body": "שאלה ממתינה למענה.", "title": "הודעה חדשה"}, "ru": {"body": "Вопрос ждёт ответа.", "title": "Новое сообщение"}}', '2027-01-07 10:00:00+00', NULL),
	('b22cff3b-3f7e-4bd6-a983-1a63b8950c68', '20239bc0-6410-48a7-bb15-9408f4d0475c', NULL, 'chatReply', 'chatReply/91e60e30-8d60-426c-b6e7-ce1683ce7455/7af38fce-9d49-4b59-bc3b-31eac8547b44', NULL, NULL, '/chat/91e60e30-8d60-426c-b6e7-ce1683ce7455', '{"ar": {"body": "الردّ بانتظارك في محادثة الاستشارة.", "title": "وصل ردّ على سؤالك"}, "en": {"body": "Open the conversation to read the answer.", "title": "The expert replied"}, "he": {"body": "התשובה מחכה בשיחת הייעוץ.", "title": "התקבלה תשובה לשאלה שלך"}, "ru": {"body": "Откройте консультацию, чтобы прочитать ответ.", "title": "Ответ эксперта"}}', '2027-01-07 10:00:00+00', NULL),
	('300bf32a-6d8d-4935-b21f-e41997eb0837', '3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'missedDose', 'dose.missed:9a693020-6e75-5289-b74f-e5eccd096850', NULL, '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "لم تُسجَّل جرعة الساعة 21:00 (7 كانون الثاني). يُرجى السؤال قبل إعطائها.", "title": "جرعة فائتة"}, "en": {"body": "A dose due at 21:00 (7 January) was not recorded. Ask before giving it.", "title": "Missed dose"}, "he": {"body": "מנה של 21:00 (7 בינואר) לא נרשמה. יש לברר לפני שנותנים.", "title": "מנה הוחמצה"}, "ru": {"body": "Приём в 21:00 (7 января) не отмечен. Уточните, прежде чем давать лекарство.", "title": "Приём не отмечен"}}', '2027-01-08 10:00:00+00', NULL),
	('f1ad3503-e22a-490c-ab45-bd9baaff3b27', '20239bc0-6410-48a7-bb15-9408f4d0475c', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'missedDose', 'dose.missed:9a693020-6e75-5289-b74f-e5eccd096850', NULL, '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "لم تُسجَّل جرعة الساعة 21:00 (7 كانون الثاني). يُرجى السؤال قبل إعطائها.", "title": "جرعة فائتة"}, "en": {"body": "A dose due at 21:00 (7 January) was not recorded. Ask before giving it.", "title": "Missed dose"}, "he": {"body": "מנה של 21:00 (7 בינואר) לא נרשמה. יש לברר לפני שנותנים.", "title": "מנה הוחמצה"}, "ru": {"body": "Приём в 21:00 (7 января) не отмечен. Уточните, прежде чем давать лекарство.", "title": "Приём не отмечен"}}', '2027-01-08 10:00:00+00', NULL),
	('847daa12-485c-4a84-9a7f-7e50ebcd5015', '20239bc0-6410-48a7-bb15-9408f4d0475c', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'documentExpiry', 'document-expiry:73ee62b3-470c-4189-9d80-191e9413383a:visa:2027-02-06:60', NULL, '{admin}', '/caregivers/73ee62b3-470c-4189-9d80-191e9413383a', '{"ar": {"body": "يمكن معرفة ما يلزم تجديده في مارفا.", "title": "وثيقة لمقدّم/ة الرعاية تنتهي صلاحيتها قريبًا"}, "en": {"body": "Open Marva to see which one to renew.", "title": "A caregiver’s document expires soon"}, "he": {"body": "במרווה אפשר לראות מה צריך לחדש.", "title": "מסמך של המטפל/ת עומד לפוג"}, "ru": {"body": "Откройте Марву и посмотрите, что продлить.", "title": "Скоро истекает срок документа сиделки"}}', '2027-01-08 10:00:00+00', NULL);
INSERT INTO public.payslips VALUES
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'payslip', '1c0be573-11c3-4e4c-8fb1-199046e7e4ea', 71, NULL, false, '{"id": "1c0be573-11c3-4e4c-8fb1-199046e7e4ea", "net": 330.85, "gross": 367.61, "hours": {"holiday": 0, "regular": 10.5, "restDay": 0}, "lines": [{"kind": "regular", "rate": 35.01, "unit": "minute", "amount": 367.61, "quantity": 630}], "month": "2027-01", "state": "final", "terms": {"payType": "hourly", "baseRate": 35.01, "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "employeeDeductPct": 10}, "basePay": null, "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "setAside": 0, "workTime": {"minutes": {"holiday": 0, "regular": 630, "restDay": 0}, "leaveDays": 0, "premiumDays": null}, "amountDue": 280.85, "createdAt": "2027-01-07T10:00:00.000Z", "editorIds": {"3a54ca89-5f17-568b-99d2-3d68dd970624": "20239bc0-6410-48a7-bb15-9408f4d0475c"}, "totalCost": 393.34, "employerSs": 25.73, "adjustments": [{"id": "3a54ca89-5f17-568b-99d2-3d68dd970624", "kind": "advance", "label": "Advance", "amount": 50}], "caregiverId": "73ee62b3-470c-4189-9d80-191e9413383a", "finalizedAt": "2027-01-07T10:00:00.000Z", "finalizedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "patientName": "Rivka Levi", "leaveBalance": 13, "supersedesId": null, "caregiverName": "Maria Santos", "employeeDeduct": 36.76}');
INSERT INTO public.purchases VALUES
	('2267925f-e602-4f12-858b-f37e8cf3cb72', 'expert_conversation', '20239bc0-6410-48a7-bb15-9408f4d0475c', '2027-01-07 10:00:00+00');
INSERT INTO public.rate_limits VALUES
	('create-circle:20239bc0-6410-48a7-bb15-9408f4d0475c', 1, 1799386089533),
	('join-by-user:3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0', 0, 1799383389604),
	('join-by-user:3af33ec1-351c-4c41-9e32-e21d5c502a41', 0, 1799383389687),
	('join-by-address:127.0.0.1', 0, 1799383389604),
	('join-by-user:66c9582c-6e80-4aa0-a07b-30c3dd444206', 0, 1799383389760),
	('receipt-upload:20239bc0-6410-48a7-bb15-9408f4d0475c', 1, 1799383091144),
	('sign-in:127.0.0.1', 0, 1799382549479);
INSERT INTO public.receipt_files VALUES
	('88fd65a7-a73e-456f-8152-e18a73796847.jpg', 'a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', '291906ea-8971-4576-9889-72fcb18614fb', NULL);
INSERT INTO public.sessions VALUES
	('423d3bf7-8c06-4774-a059-e51ad4274cb5', '20239bc0-6410-48a7-bb15-9408f4d0475c', '2027-02-06 10:00:00.113+00'),
	('928ee41a-9820-4b45-a847-0ff26eceb0be', '3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0', '2027-02-06 10:00:00.196+00'),
	('b743780c-9fb9-456a-8d8f-7740c724121e', '3af33ec1-351c-4c41-9e32-e21d5c502a41', '2027-02-06 10:00:00.27+00'),
	('48811fcc-8799-446a-ae0f-d7177f176e08', '66c9582c-6e80-4aa0-a07b-30c3dd444206', '2027-02-06 10:00:00.351+00'),
	('9f35a3bf-e9d4-4379-b1fc-b2e6858224ac', '2831a434-a506-45ab-989a-89b2bfbc3d85', '2027-02-06 10:00:00+00');
INSERT INTO public.shifts VALUES
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'shift', '4e05c9d3-b8f5-4207-8184-f5d36eeff9e0', 62, '2027-01-06T23:00:00.000Z', false, '{"id": "4e05c9d3-b8f5-4207-8184-f5d36eeff9e0", "end": "2027-01-07T06:30:00.000Z", "kind": "regular", "note": null, "start": "2027-01-06T23:00:00.000Z", "state": "approved", "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "loggedAt": "2027-01-07T10:00:00.000Z", "loggedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "revision": 1, "editorIds": {}, "leaveDates": [], "reviewedAt": "2027-01-07T10:00:00.000Z", "reviewedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "caregiverId": "73ee62b3-470c-4189-9d80-191e9413383a"}'),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'shift', '1b4e0753-1b7a-4f45-ac61-558499d2a652', 65, '2027-01-07T07:00:00.000Z', false, '{"id": "1b4e0753-1b7a-4f45-ac61-558499d2a652", "end": "2027-01-07T10:00:00.000Z", "kind": "regular", "note": null, "start": "2027-01-07T07:00:00.000Z", "state": "approved", "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "loggedAt": "2027-01-07T10:00:00.000Z", "loggedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "revision": 2, "editorIds": {"end": "20239bc0-6410-48a7-bb15-9408f4d0475c"}, "leaveDates": [], "reviewedAt": "2027-01-07T10:00:00.000Z", "reviewedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "caregiverId": "73ee62b3-470c-4189-9d80-191e9413383a"}');
INSERT INTO public.task_instances VALUES
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'taskInstance', '822a6421-a7d9-5f7a-b2ec-e9d225178912', 46, '2027-01-07', false, '{"id": "822a6421-a7d9-5f7a-b2ec-e9d225178912", "date": "2027-01-07", "note": null, "time": null, "state": "done", "title": "Walk", "doneAt": "2027-01-07T10:00:00.000Z", "doneBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "createdBy": null, "assigneeId": null, "templateId": "4b903fa1-6c6e-41d9-bf1c-8da77d700e74"}'),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'taskInstance', 'd1d6c14c-3219-4734-987d-919d0df22f44', 53, '2027-01-07', false, '{"id": "d1d6c14c-3219-4734-987d-919d0df22f44", "date": "2027-01-07", "note": null, "time": null, "state": "open", "title": "Buy gloves", "doneAt": null, "doneBy": null, "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "createdBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "assigneeId": "20239bc0-6410-48a7-bb15-9408f4d0475c", "templateId": null}');
INSERT INTO public.task_templates VALUES
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'taskTemplate', '4b903fa1-6c6e-41d9-bf1c-8da77d700e74', 49, NULL, false, '{"id": "4b903fa1-6c6e-41d9-bf1c-8da77d700e74", "time": "17:00", "title": "Walk", "active": true, "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "assigneeId": null, "repeatDays": [0, 1, 2, 3, 4, 5, 6], "effectiveFrom": "2027-01-08", "previousRevisions": [{"time": null, "title": "Walk", "active": true, "assigneeId": null, "repeatDays": [0, 1, 2, 3, 4, 5, 6], "effectiveFrom": "2027-01-07"}]}');
INSERT INTO public.users VALUES
	('20239bc0-6410-48a7-bb15-9408f4d0475c', 'google:e896f747-c7ec-4e22-9400-90280218e202', 'Dana Levi', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.083+00'),
	('3e45f2b4-4cf9-4885-931d-dc8f6b1ce8f0', 'google:64cfc203-a646-4a9c-b9e1-6cfacecacb53', 'Yossi Levi', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.193+00'),
	('3af33ec1-351c-4c41-9e32-e21d5c502a41', 'google:18eea06b-f1cc-46f9-8669-622bd51e94c2', 'Maria Santos', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.261+00'),
	('66c9582c-6e80-4aa0-a07b-30c3dd444206', 'google:9e6ec3f1-b5b1-4b0a-9548-97c5e3be2339', 'Samira Haddad', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.341+00'),
	('2831a434-a506-45ab-989a-89b2bfbc3d85', 'google:f9650ace-c3c8-4ad5-8d72-e5081583075f', 'Yael Mor', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00+00');
INSERT INTO public.vital_readings VALUES
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'vital', 'a2c77588-94da-5dc0-a505-bcc45db6c316', 10, '2027-01-07T10:00:00.000Z', false, '{"id": "a2c77588-94da-5dc0-a505-bcc45db6c316", "note": null, "type": "pulse", "unit": "bpm", "byUser": "20239bc0-6410-48a7-bb15-9408f4d0475c", "value1": 71, "value2": null, "takenAt": "2027-01-07T10:00:00.000Z", "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "correctedAt": null, "correctedBy": null, "mealContext": null}'),
	('a41fcf10-2d8b-4eb4-b028-9a1c47b425e5', 'vital', 'b66d5d4c-e034-4588-a9d9-42b99bbe585e', 13, '2027-01-07T10:00:00.000Z', false, '{"id": "b66d5d4c-e034-4588-a9d9-42b99bbe585e", "note": null, "type": "bp", "unit": "mmHg", "byUser": "20239bc0-6410-48a7-bb15-9408f4d0475c", "value1": 131, "value2": 84, "takenAt": "2027-01-07T10:00:00.000Z", "circleId": "a41fcf10-2d8b-4eb4-b028-9a1c47b425e5", "correctedAt": "2027-01-07T10:00:00.000Z", "correctedBy": "20239bc0-6410-48a7-bb15-9408f4d0475c", "mealContext": null}');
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
