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
	('2Q2KLQVRbtkxuRLqY_PImvR8nxaM-hWVwU4eKE5h3Mo', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'f944b9b3-ad2a-4619-b86c-3916aab157f8');
INSERT INTO public.calendar_settings VALUES
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'calendarSettings', '347f2599-21b1-48bb-9ae8-2ce8684109da', 30, NULL, false, '{"id": "347f2599-21b1-48bb-9ae8-2ce8684109da", "holidayTraditions": []}');
INSERT INTO public.caregiver_profiles VALUES
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'caregiverProfile', '5305226f-f7a7-4be3-b6a1-fbe82d3b0421', 55, NULL, false, '{"id": "5305226f-f7a7-4be3-b6a1-fbe82d3b0421", "name": "Maria Santos", "active": true, "endDate": null, "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "startDate": "2026-01-01", "restWeekday": 6, "priorLeaveDays": null, "leaveDaysPerYear": null}'),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'caregiverProfile', '13eada2d-2050-4f87-be04-70ab46914921', 57, NULL, true, '{"id": "13eada2d-2050-4f87-be04-70ab46914921", "name": "Maria Santos", "active": true, "endDate": null, "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "startDate": "2026-01-01", "restWeekday": 6, "priorLeaveDays": null, "leaveDaysPerYear": null}');
INSERT INTO public.caregivers VALUES
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'caregiver', '13eada2d-2050-4f87-be04-70ab46914921', 57, NULL, true, '{"id": "13eada2d-2050-4f87-be04-70ab46914921", "name": "Maria Santos", "active": true, "origin": "foreign", "userId": null, "endDate": null, "payType": "hourly", "baseRate": 40, "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "createdAt": "2027-01-07T10:00:00.000Z", "editorIds": {}, "startDate": "2026-01-01", "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "payslipLocale": null, "priorLeaveDays": null, "visaExpiryDate": null, "documentCheckAt": null, "holidaysPerYear": null, "leaveDaysPerYear": 12, "permitExpiryDate": null, "employeeDeductPct": 10, "insuranceExpiryDate": null}'),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'caregiver', '5305226f-f7a7-4be3-b6a1-fbe82d3b0421', 79, NULL, false, '{"id": "5305226f-f7a7-4be3-b6a1-fbe82d3b0421", "name": "Maria Santos", "active": true, "origin": "foreign", "userId": null, "endDate": null, "payType": "hourly", "baseRate": 35.01, "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "createdAt": "2027-01-07T10:00:00.000Z", "editorIds": {"baseRate": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "visaExpiryDate": "f944b9b3-ad2a-4619-b86c-3916aab157f8"}, "startDate": "2026-01-01", "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "payslipLocale": null, "priorLeaveDays": null, "visaExpiryDate": "2027-02-06", "documentCheckAt": "2027-01-23T06:00:00.000Z", "holidaysPerYear": null, "leaveDaysPerYear": 12, "permitExpiryDate": null, "employeeDeductPct": 10, "insuranceExpiryDate": null}');
INSERT INTO public.chat_credits VALUES
	('f944b9b3-ad2a-4619-b86c-3916aab157f8', 0, '1abb75a9-4142-45c6-8918-6ff9b263f73c');
INSERT INTO public.chat_messages VALUES
	('06c4a2d1-db44-4261-b868-6407da5778f6', 1, '0039fa71-4a9f-4891-bb46-f3d28aabc534', 'asker', NULL, 'שאלה', '{"profile": {"birthYear": 1941}}', '2027-01-07 10:00:00+00'),
	('06c4a2d1-db44-4261-b868-6407da5778f6', 2, 'c6bbc8a5-372a-4602-854f-e24610d92a5e', 'expert', '661b1a6e-2329-40bc-a48b-da242d42fb5e', 'Ответ', NULL, '2027-01-07 10:00:00+00');
INSERT INTO public.chat_sessions VALUES
	('06c4a2d1-db44-4261-b868-6407da5778f6', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '347f2599-21b1-48bb-9ae8-2ce8684109da', '661b1a6e-2329-40bc-a48b-da242d42fb5e', 'labor', '2027-01-07 10:00:00+00', NULL, true, 2, 0, 0);
INSERT INTO public.circle_profiles VALUES
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'circle', '347f2599-21b1-48bb-9ae8-2ce8684109da', 9, NULL, false, '{"id": "347f2599-21b1-48bb-9ae8-2ce8684109da", "contacts": [{"id": "943ac1c4-775b-48e1-996a-000df2814865", "name": "Clinic", "phone": "04-000-0117", "relation": null}], "timezone": "Asia/Jerusalem", "allergies": "Penicillin, noted on 2027-01-07", "birthYear": null, "createdBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "conditions": "", "statusNote": "שלום مرحبا Привет 🌿 it''s \"quoted\"", "patientName": "Rivka Levi", "statusNoteAt": "2027-01-07T10:00:00.000Z", "statusNoteBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8"}');
INSERT INTO public.circles VALUES
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 79);
INSERT INTO public.commits VALUES
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 1, 338372092, NULL, NULL, '[{"id": "347f2599-21b1-48bb-9ae8-2ce8684109da", "type": "circle"}, {"id": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "type": "member"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 2, 1867507057, NULL, NULL, '[{"id": "a61b369a-61dd-476c-83c4-ccb5d405bd67", "type": "member"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 3, 2042423732, NULL, NULL, '[{"id": "ca123ebf-5900-4fe2-9aca-bd8b75769188", "type": "member"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 4, 2139312449, NULL, NULL, '[{"id": "f83c5bdb-70f6-4fd3-ad7e-a9bec771b224", "type": "member"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 5, 1103072496, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'decfb624-2048-415b-817d-2b5a9337ed88', '[{"id": "347f2599-21b1-48bb-9ae8-2ce8684109da", "type": "circle"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 6, 1946461735, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'f39be926-b60f-4f8e-98e8-12bea76612ea', '[{"id": "347f2599-21b1-48bb-9ae8-2ce8684109da", "type": "circle"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 7, 465528505, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'f48db87e-05a1-4847-a686-9f9b28ba2558', '[{"id": "347f2599-21b1-48bb-9ae8-2ce8684109da", "type": "circle"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 8, 421127169, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '17a2a6ca-b555-4425-8313-6b4f8c8eb7cc', '[{"id": "347f2599-21b1-48bb-9ae8-2ce8684109da", "type": "circle"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 9, 1811050364, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '48f7f27b-d19a-44ed-8a59-25ab099c3633', '[{"id": "347f2599-21b1-48bb-9ae8-2ce8684109da", "type": "circle"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 10, 2093760373, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '0acf5ff9-8b03-4652-9eb5-dd0ff9c8f70f', '[{"id": "6d88e614-0eaf-4516-9286-736f8c204113", "type": "vital"}, {"id": "c461b11c-1ab1-50b4-99d6-77bbb9424b38", "type": "vital"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 11, 1990660700, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '70b162be-4451-4a5c-8ac4-7a89266d84ed', '[{"id": "6d88e614-0eaf-4516-9286-736f8c204113", "type": "vital"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 12, 109425927, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'bf352087-f8ae-48d5-a101-8dafdd53fba6', '[{"id": "6d88e614-0eaf-4516-9286-736f8c204113", "type": "vital"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 13, 151448312, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '54a173b6-7dda-4a7c-91ee-a087e64dc9f8', '[{"id": "6d88e614-0eaf-4516-9286-736f8c204113", "type": "vital"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 14, 1187304701, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '38769ba1-a048-4030-b75e-3aa5ec3a4329', '[{"id": "d98e88a0-d165-4551-8990-9865eb0286f9", "type": "note"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 15, 1133063194, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '1c41c49c-03f6-402e-bb5c-fca01cdb1bf5', '[{"id": "d98e88a0-d165-4551-8990-9865eb0286f9", "type": "note"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 16, 1565738769, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '82acebd7-59f1-415f-90f5-042ff834431a', '[{"id": "d98e88a0-d165-4551-8990-9865eb0286f9", "type": "note"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 17, 587867616, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '7cd28084-84fa-41f1-8fae-c68f09b97119', '[{"id": "d98e88a0-d165-4551-8990-9865eb0286f9", "type": "note"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 18, 274760792, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'fa6de3d7-ba7b-4c0b-9ec0-7650a7e382b0', '[{"id": "35e992c7-5b07-48ff-b9d9-1057351ecfcc", "type": "event"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 19, 1758150776, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '6b6726f6-4619-400b-9347-baf4e4cee248', '[{"id": "35e992c7-5b07-48ff-b9d9-1057351ecfcc", "type": "event"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 20, 439201667, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '660315a8-8b99-4b61-9642-50a18cd310e2', '[{"id": "35e992c7-5b07-48ff-b9d9-1057351ecfcc", "type": "event"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 21, 1968775907, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'd28f10f2-f10f-4e45-acec-810a8eaeac38', '[{"id": "35e992c7-5b07-48ff-b9d9-1057351ecfcc", "type": "event"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 22, 1101275916, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'dd9ed7d1-3f00-4aa9-a96f-a63074b6e4a2', '[{"id": "35e992c7-5b07-48ff-b9d9-1057351ecfcc", "type": "event"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 23, 169699036, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'ec513c18-7eb7-45c3-9c9d-2e6d90e1bc72', '[{"id": "35e992c7-5b07-48ff-b9d9-1057351ecfcc", "type": "event"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 24, 1148745518, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '194083ec-c7eb-4eaf-8280-90d6452a0f72', '[{"id": "35e992c7-5b07-48ff-b9d9-1057351ecfcc", "type": "event"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 25, 858303859, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'afc2c276-8fe6-4533-8759-d99b080faa02', '[{"id": "35e992c7-5b07-48ff-b9d9-1057351ecfcc", "type": "event"}, {"id": "6a929431-4cb8-5f40-a3b9-82514863e7ec", "type": "event"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 26, 1263351965, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '10d18bf6-7d1a-4eda-8987-f840f30c7ae8', '[{"id": "35e992c7-5b07-48ff-b9d9-1057351ecfcc", "type": "event"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 27, 1563497514, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '36eeed06-fefa-49ea-a929-453b494b7c39', '[{"id": "35e992c7-5b07-48ff-b9d9-1057351ecfcc", "type": "event"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 28, 2077691667, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'f2c74dcf-6a78-4d83-8ca5-2df41b0fbb36', '[{"id": "35e992c7-5b07-48ff-b9d9-1057351ecfcc", "type": "event"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 29, 1757156392, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'b2ab6588-a46a-4b95-a18b-b684674dfdce', '[{"id": "347f2599-21b1-48bb-9ae8-2ce8684109da", "type": "calendarSettings"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 30, 397840725, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'c11e335c-fa55-4bce-86fa-39855676f8f8', '[{"id": "347f2599-21b1-48bb-9ae8-2ce8684109da", "type": "calendarSettings"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 31, 1801415397, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'ee7d3c7a-66b8-40f0-a2e0-f3cb8cb2534b', '[{"id": "e9a0bfce-c355-4387-b75d-32bdf7d74a71", "type": "medication"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 32, 1761684721, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'bed3fa7c-78b9-4896-ae2e-ee7fac1501e4', '[{"id": "fdf6e467-8ecb-5c74-b3a8-93cc95dccd2b", "type": "doseEvent"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 33, 1605538121, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '1c34f41f-527f-4f37-8b58-6528af68f42a', '[{"id": "fdf6e467-8ecb-5c74-b3a8-93cc95dccd2b", "type": "doseEvent"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 34, 803396917, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '259d4a9f-7bb3-4d97-91ce-5026f5f2aab0', '[{"id": "fdf6e467-8ecb-5c74-b3a8-93cc95dccd2b", "type": "doseEvent"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 35, 1126889760, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '53b10f94-9544-43ec-ad39-25aa95af85a2', '[{"id": "fdf6e467-8ecb-5c74-b3a8-93cc95dccd2b", "type": "doseEvent"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 36, 1232814430, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'e10a8caa-898b-4d12-9cae-b12b755db07e', '[{"id": "7ab9b1db-12d8-5971-a7ef-e17b79828d47", "type": "doseEvent"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 37, 1116214937, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'd977b507-f76e-4fe9-bd84-9818e9bc6703', '[{"id": "e9a0bfce-c355-4387-b75d-32bdf7d74a71", "type": "medication"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 38, 229879876, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '72957faf-0efe-4780-8638-845131bea883', '[{"id": "03c23519-86a9-4d1f-9650-221c2b499059", "type": "medication"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 39, 1320619633, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '43ee5559-2ff6-4f8f-91bd-d2446e40f05b', '[{"id": "bd03d029-52fe-491c-ac3d-90e50b9ec6c8", "type": "doseEvent"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 40, 503642318, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '6a338bff-b1fb-41ad-af46-c5e5603477e6', '[{"id": "03c23519-86a9-4d1f-9650-221c2b499059", "type": "medication"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 41, 1379306496, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'dd3b3fdf-68be-4f32-9a3a-cf79730facba', '[{"id": "03c23519-86a9-4d1f-9650-221c2b499059", "type": "medication"}, {"id": "03c23519-86a9-4d1f-9650-221c2b499059", "type": "deletedMedication"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 42, 1607630557, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '6c8fc5ba-4aff-4f87-b921-9416fae07ac5', '[{"id": "03c23519-86a9-4d1f-9650-221c2b499059", "type": "medication"}, {"id": "03c23519-86a9-4d1f-9650-221c2b499059", "type": "deletedMedication"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 43, 496493940, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'ed93a0a8-4ce7-4b77-90b8-dcc722c4d384', '[{"id": "35af5682-44d9-4bad-bdff-df7cfced240c", "type": "medication"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 44, 1139602677, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'b5553013-72eb-4fdc-ba76-06c31015387c', '[{"id": "35af5682-44d9-4bad-bdff-df7cfced240c", "type": "medication"}, {"id": "35af5682-44d9-4bad-bdff-df7cfced240c", "type": "deletedMedication"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 45, 1445156570, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'bc1d202d-ef50-44f5-96b8-4810654626c2', '[{"id": "c044ccbe-8c7f-4a0d-8177-cc31c2dd3b5d", "type": "taskTemplate"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 46, 1032167830, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'bc3432c4-9b3d-4c71-bd82-bae0e4da0239', '[{"id": "3d11eb8a-60d7-5234-9ed2-48b9254a93d4", "type": "taskInstance"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 47, 723036224, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'fd62e6bc-9b6c-462f-9482-52ba3f842ffd', '[{"id": "c044ccbe-8c7f-4a0d-8177-cc31c2dd3b5d", "type": "taskTemplate"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 48, 1564392850, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '30d778b0-d38b-40bd-81ff-7a59772639e0', '[{"id": "c044ccbe-8c7f-4a0d-8177-cc31c2dd3b5d", "type": "taskTemplate"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 69, 674368763, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'd77a924c-fffd-4267-99f0-35d12238029a', '[{"id": "886284c1-1305-40a9-a18c-1e94b791050f", "type": "expense"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 70, 1795722614, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '9ecc7f06-ffb3-46b4-bf9c-53f94cb9661f', '[{"id": "da9622c0-1452-4095-b643-de4049d367f3", "type": "payslip"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 71, 1811674542, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '937efed9-860a-4588-8a3a-0f2de8c7b539', '[{"id": "da9622c0-1452-4095-b643-de4049d367f3", "type": "payslip"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 72, 1343395604, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'e617be58-f4a7-4696-a15a-7c637af3a51c', '[{"id": "9737c361-347a-5b30-b4a0-16355a393671", "type": "expense"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 73, 1083777355, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '3d53bed2-73d2-4816-822b-4d1bc1ec048b', '[{"id": "0d926fec-29c0-4280-8b9d-1739c50bc99f", "type": "expense"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 74, 120040092, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '0cdb125d-72e0-4f55-8b6f-fa0ee1827a63', '[{"id": "0d926fec-29c0-4280-8b9d-1739c50bc99f", "type": "expense"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 49, 1689368777, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'aa138c9b-f616-4e28-90c4-3b0140e99aa0', '[{"id": "c044ccbe-8c7f-4a0d-8177-cc31c2dd3b5d", "type": "taskTemplate"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 50, 731075352, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '536c1cf2-1ffb-4019-b125-14761192bfa1', '[{"id": "ee73aa9a-f188-4283-9249-7ee6cd9fa613", "type": "taskInstance"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 51, 1710601371, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '547eefd2-e88f-4f35-a7f5-f8016b8b125a', '[{"id": "ee73aa9a-f188-4283-9249-7ee6cd9fa613", "type": "taskInstance"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 52, 1417702109, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'd49db6b3-712a-4747-a134-e73261b14c7e', '[{"id": "ee73aa9a-f188-4283-9249-7ee6cd9fa613", "type": "taskInstance"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 53, 2055948411, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'ff4d5999-dbf8-481e-b52d-d41b3a1511dc', '[{"id": "ee73aa9a-f188-4283-9249-7ee6cd9fa613", "type": "taskInstance"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 54, 890836828, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '8241a3ad-a047-4667-b145-6b0f58c6b541', '[{"id": "5305226f-f7a7-4be3-b6a1-fbe82d3b0421", "type": "caregiver"}, {"id": "5305226f-f7a7-4be3-b6a1-fbe82d3b0421", "type": "caregiverProfile"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 55, 549717674, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'cde0e9dd-a7cf-4dde-b39c-5fe1fe131372', '[{"id": "5305226f-f7a7-4be3-b6a1-fbe82d3b0421", "type": "caregiver"}, {"id": "5305226f-f7a7-4be3-b6a1-fbe82d3b0421", "type": "caregiverProfile"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 56, 192278370, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '47eee217-e0ed-4e0d-b188-5d2991eb3d26', '[{"id": "13eada2d-2050-4f87-be04-70ab46914921", "type": "caregiver"}, {"id": "13eada2d-2050-4f87-be04-70ab46914921", "type": "caregiverProfile"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 57, 994142981, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '5e7a4bdb-3136-42d8-92aa-845961612a09', '[{"id": "13eada2d-2050-4f87-be04-70ab46914921", "type": "caregiver"}, {"id": "13eada2d-2050-4f87-be04-70ab46914921", "type": "caregiverProfile"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 58, 444600392, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '3aef1519-88e5-450a-b055-6b53d814afc3', '[{"id": "1dc128d3-f7c4-4e86-82e0-ee9d72ff7eaf", "type": "shift"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 59, 1317408268, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'ba16ef72-6776-44e9-8517-290c67348fa3', '[{"id": "1dc128d3-f7c4-4e86-82e0-ee9d72ff7eaf", "type": "shift"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 60, 922165376, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'e11a97cc-7103-4c76-8d8d-7ce3e4f70aa1', '[{"id": "1dc128d3-f7c4-4e86-82e0-ee9d72ff7eaf", "type": "shift"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 61, 182771379, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'ae8d06cf-bde4-41bc-97ba-79bdbf6bb181', '[{"id": "1dc128d3-f7c4-4e86-82e0-ee9d72ff7eaf", "type": "shift"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 62, 1028350235, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '215562c7-f015-4059-8ddd-d34092882714', '[{"id": "1dc128d3-f7c4-4e86-82e0-ee9d72ff7eaf", "type": "shift"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 63, 71227238, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '703da43c-d95a-4c8e-9497-9242998235f9', '[{"id": "4da6ca6f-1318-4d67-af8b-e4f1030f176a", "type": "shift"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 64, 1264537862, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '275015e8-45c8-4999-bb41-b42d68027b92', '[{"id": "4da6ca6f-1318-4d67-af8b-e4f1030f176a", "type": "shift"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 65, 1897986344, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '03003762-f9c9-4816-82c2-9567f789d0ef', '[{"id": "4da6ca6f-1318-4d67-af8b-e4f1030f176a", "type": "shift"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 66, 1407697513, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '341557f8-1dce-4f81-b283-149db3c68abe', '[{"id": "886284c1-1305-40a9-a18c-1e94b791050f", "type": "expense"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 67, 953006272, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '33c55855-9583-4d31-9b1a-769b312a8daa', '[{"id": "886284c1-1305-40a9-a18c-1e94b791050f", "type": "expense"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 68, 295854251, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 'bbf8c23b-aaef-405f-b5a7-a2dd8622ac19', '[{"id": "886284c1-1305-40a9-a18c-1e94b791050f", "type": "expense"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 75, 386003690, 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '6abddf71-89a1-4c10-b166-8d1c42f6c534', '[{"id": "f83c5bdb-70f6-4fd3-ad7e-a9bec771b224", "type": "member"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 76, 1910777940, 'a61b369a-61dd-476c-83c4-ccb5d405bd67', '74d6dca9-25d4-494e-98a3-becad88b2266', '[{"id": "bad6bbb6-519f-4cd8-b439-0d804810b619", "type": "expense"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 77, 1668219550, 'a61b369a-61dd-476c-83c4-ccb5d405bd67', 'd0df5503-0ac2-4f09-9234-491b94e5baae', '[{"id": "bad6bbb6-519f-4cd8-b439-0d804810b619", "type": "expense"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 78, 354783746, NULL, NULL, '[{"id": "7ab9b1db-12d8-5971-a7ef-e17b79828d47", "type": "doseEvent"}]', NULL),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 79, 627788432, NULL, NULL, '[{"id": "5305226f-f7a7-4be3-b6a1-fbe82d3b0421", "type": "caregiver"}]', NULL);
INSERT INTO public.deleted_medications VALUES
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'deletedMedication', '03c23519-86a9-4d1f-9650-221c2b499059', 42, NULL, true, '{"id": "03c23519-86a9-4d1f-9650-221c2b499059", "name": "Paracetamol", "times": [], "active": false, "endDate": null, "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "doseText": "500 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "deletedAt": "2027-01-07T10:00:00.000Z", "deletedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "frequency": "asNeeded", "revisions": [{"times": [], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "asNeeded", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [{"id": "6a338bff-b1fb-41ad-af46-c5e5603477e6", "from": "2027-01-07T10:00:00.000Z", "until": null, "byUser": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "status": "paused", "resumedBy": null}], "previousVersions": []}'),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'deletedMedication', '35af5682-44d9-4bad-bdff-df7cfced240c', 44, NULL, false, '{"id": "35af5682-44d9-4bad-bdff-df7cfced240c", "name": "Amlodipine", "times": ["20:00"], "active": true, "endDate": null, "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "doseText": "5 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "deletedAt": "2027-01-07T10:00:00.000Z", "deletedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "frequency": "daily", "revisions": [{"times": ["20:00"], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "daily", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [], "previousVersions": []}');
INSERT INTO public.dose_checks VALUES
	('347f2599-21b1-48bb-9ae8-2ce8684109da', '2027-01-08 11:30:00+00');
INSERT INTO public.dose_events VALUES
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'doseEvent', 'fdf6e467-8ecb-5c74-b3a8-93cc95dccd2b', 35, '2027-01-07T10:30:00.000Z', false, '{"id": "fdf6e467-8ecb-5c74-b3a8-93cc95dccd2b", "date": "2027-01-07", "name": "Ramipril", "note": null, "time": "12:30", "marks": [{"id": "bed3fa7c-78b9-4896-ae2e-ee7fac1501e4", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": "2027-01-07T10:00:00.000Z", "retractedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8"}, {"id": "259d4a9f-7bb3-4d97-91ce-5026f5f2aab0", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": "2027-01-07T10:00:00.000Z", "retractedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8"}, {"id": "53b10f94-9544-43ec-ad39-25aa95af85a2", "note": null, "state": "given", "actedAt": "2027-01-07T09:50:00.000Z", "actedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": null, "retractedBy": null}], "state": "given", "actedAt": "2027-01-07T09:50:00.000Z", "actedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "movedBy": null, "doseText": "5 mg", "isAlerted": false, "scheduledAt": "2027-01-07T10:30:00.000Z", "medicationId": "e9a0bfce-c355-4387-b75d-32bdf7d74a71"}'),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'doseEvent', 'bd03d029-52fe-491c-ac3d-90e50b9ec6c8', 39, '2027-01-07T10:00:00.000Z', false, '{"id": "bd03d029-52fe-491c-ac3d-90e50b9ec6c8", "date": "2027-01-07", "name": "Paracetamol", "note": null, "time": null, "marks": [{"id": "43ee5559-2ff6-4f8f-91bd-d2446e40f05b", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "doseText": "500 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": null, "retractedBy": null}], "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "movedBy": null, "doseText": "500 mg", "isAlerted": false, "scheduledAt": "2027-01-07T10:00:00.000Z", "medicationId": "03c23519-86a9-4d1f-9650-221c2b499059"}'),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'doseEvent', '7ab9b1db-12d8-5971-a7ef-e17b79828d47', 78, '2027-01-07T19:00:00.000Z', false, '{"id": "7ab9b1db-12d8-5971-a7ef-e17b79828d47", "date": "2027-01-07", "name": "Ramipril", "note": null, "time": "20:00", "marks": [], "state": "missed", "actedAt": null, "actedBy": null, "movedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "doseText": "10 mg", "isAlerted": true, "scheduledAt": "2027-01-07T19:00:00.000Z", "medicationId": "e9a0bfce-c355-4387-b75d-32bdf7d74a71"}');
INSERT INTO public.events VALUES
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'event', '6a929431-4cb8-5f40-a3b9-82514863e7ec', 25, '2027-01-15', false, '{"id": "6a929431-4cb8-5f40-a3b9-82514863e7ec", "end": "2027-01-12T14:00:00.000Z", "type": "treatment", "notes": null, "start": "2027-01-12T13:00:00.000Z", "title": "Physiotherapy", "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "isAllDay": false, "lastDate": "2027-01-15", "location": null, "timezone": "Asia/Jerusalem", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "firstDate": "2027-01-12", "overrides": {}, "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "anchorDate": "2027-01-07", "assigneeId": null, "recurrence": {"interval": 1, "weekdays": null, "frequency": "daily", "untilDate": "2027-01-15", "monthlyMode": null, "occurrenceCount": null}, "reminderMin": 30, "continuation": null, "repeatEndDate": "2027-01-15"}'),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'event', '35e992c7-5b07-48ff-b9d9-1057351ecfcc', 28, '2027-01-11', false, '{"id": "35e992c7-5b07-48ff-b9d9-1057351ecfcc", "end": "2027-01-07T14:00:00.000Z", "type": "treatment", "notes": "Bring the walker", "start": "2027-01-07T13:00:00.000Z", "title": "Physiotherapy", "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "isAllDay": false, "lastDate": "2027-01-11", "location": null, "timezone": "Asia/Jerusalem", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "firstDate": "2027-01-07", "overrides": {"2027-01-08": {"updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8"}, "2027-01-09": {"location": "Room 4", "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8"}, "2027-01-10": {"updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8"}}, "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "anchorDate": "2027-01-07", "assigneeId": null, "recurrence": {"interval": 1, "weekdays": null, "frequency": "daily", "untilDate": "2027-01-11", "monthlyMode": null, "occurrenceCount": null}, "reminderMin": null, "continuation": {"id": "6a929431-4cb8-5f40-a3b9-82514863e7ec", "date": "2027-01-12"}, "repeatEndDate": "2027-01-11"}');
INSERT INTO public.expenses VALUES
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'expense', '886284c1-1305-40a9-a18c-1e94b791050f', 69, '2027-01-07', false, '{"id": "886284c1-1305-40a9-a18c-1e94b791050f", "date": "2027-01-07", "note": "Pharmacy", "amount": 604.9, "payerId": null, "category": "medical", "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "editorIds": {"note": "f944b9b3-ad2a-4619-b86c-3916aab157f8"}, "payslipId": null, "receiptPath": null}'),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'expense', '9737c361-347a-5b30-b4a0-16355a393671', 72, '2027-01-07', false, '{"id": "9737c361-347a-5b30-b4a0-16355a393671", "date": "2027-01-07", "note": null, "amount": 393.34, "payerId": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "category": "caregiver", "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "editorIds": {}, "payslipId": "da9622c0-1452-4095-b643-de4049d367f3", "receiptPath": null}'),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'expense', '0d926fec-29c0-4280-8b9d-1739c50bc99f', 74, '2027-01-07', false, '{"id": "0d926fec-29c0-4280-8b9d-1739c50bc99f", "date": "2027-01-07", "note": null, "amount": 100, "payerId": null, "category": "medical", "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "editorIds": {}, "payslipId": null, "receiptPath": "ff4343ac-7922-422a-84b5-88d4035f19da.jpg"}'),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'expense', 'bad6bbb6-519f-4cd8-b439-0d804810b619', 77, '2027-01-07', true, '{"id": "bad6bbb6-519f-4cd8-b439-0d804810b619", "date": "2027-01-07", "note": null, "amount": 100, "payerId": null, "category": "medical", "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "a61b369a-61dd-476c-83c4-ccb5d405bd67", "editorIds": {}, "payslipId": null, "receiptPath": null}');
INSERT INTO public.experts VALUES
	('661b1a6e-2329-40bc-a48b-da242d42fb5e', '{medical,nursing,legal,labor}');
INSERT INTO public.invites VALUES
	('BW8VS7PD', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'family', '2027-01-14 10:00:00.097+00', 'aa898dfa-b355-4480-9a13-002aae4de618'),
	('8PG2KCMN', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'caregiver', '2027-01-14 10:00:00.132+00', '8fbb4b79-2ede-4401-ad48-b01c064a7b08');
INSERT INTO public.kysely_migration VALUES
	('001-core', '2027-01-08T04:25:31.082Z'),
	('002-notifications', '2027-01-08T04:25:31.085Z'),
	('003-vitals', '2027-01-08T04:25:31.089Z'),
	('004-calendar', '2027-01-08T04:25:31.097Z'),
	('005-medications', '2027-01-08T04:25:31.106Z'),
	('006-tasks', '2027-01-08T04:25:31.112Z'),
	('007-notes', '2027-01-08T04:25:31.115Z'),
	('008-payroll', '2027-01-08T04:25:31.130Z'),
	('009-expenses', '2027-01-08T04:25:31.136Z'),
	('010-chat', '2027-01-08T04:25:31.146Z'),
	('011-members', '2027-01-08T04:25:31.148Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.medications VALUES
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'medication', 'e9a0bfce-c355-4387-b75d-32bdf7d74a71', 37, NULL, false, '{"id": "e9a0bfce-c355-4387-b75d-32bdf7d74a71", "name": "Ramipril", "times": ["12:30", "20:00"], "active": true, "endDate": null, "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "doseText": "10 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "frequency": "daily", "revisions": [{"times": ["12:30", "20:00"], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "daily", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [], "previousVersions": [{"name": "Ramipril", "times": ["12:30", "20:00"], "until": "2027-01-07T10:00:00.000Z", "endDate": null, "doseText": "5 mg", "frequency": "daily", "startDate": "2027-01-07", "repeatDays": [], "replacedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "intervalDays": null}]}'),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'medication', '03c23519-86a9-4d1f-9650-221c2b499059', 42, NULL, false, '{"id": "03c23519-86a9-4d1f-9650-221c2b499059", "name": "Paracetamol", "times": [], "active": false, "endDate": null, "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "doseText": "500 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "frequency": "asNeeded", "revisions": [{"times": [], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "asNeeded", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [{"id": "6a338bff-b1fb-41ad-af46-c5e5603477e6", "from": "2027-01-07T10:00:00.000Z", "until": null, "byUser": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "status": "paused", "resumedBy": null}], "previousVersions": []}'),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'medication', '35af5682-44d9-4bad-bdff-df7cfced240c', 44, NULL, true, '{"id": "35af5682-44d9-4bad-bdff-df7cfced240c", "name": "Amlodipine", "times": ["20:00"], "active": true, "endDate": null, "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "doseText": "5 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "frequency": "daily", "revisions": [{"times": ["20:00"], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "daily", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [], "previousVersions": []}');
INSERT INTO public.members VALUES
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'member', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', 1, NULL, false, '{"id": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "role": "admin", "userId": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "joinedAt": "2027-01-07T10:00:00.083Z", "caregiverId": null, "displayName": "Dana Levi"}'),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'member', 'a61b369a-61dd-476c-83c4-ccb5d405bd67', 2, NULL, false, '{"id": "a61b369a-61dd-476c-83c4-ccb5d405bd67", "role": "family", "userId": "a61b369a-61dd-476c-83c4-ccb5d405bd67", "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "joinedAt": "2027-01-07T10:00:00.120Z", "caregiverId": null, "displayName": "Yossi Levi"}'),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'member', 'ca123ebf-5900-4fe2-9aca-bd8b75769188', 3, NULL, false, '{"id": "ca123ebf-5900-4fe2-9aca-bd8b75769188", "role": "caregiver", "userId": "ca123ebf-5900-4fe2-9aca-bd8b75769188", "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "joinedAt": "2027-01-07T10:00:00.153Z", "caregiverId": null, "displayName": "Maria Santos"}'),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'member', 'f83c5bdb-70f6-4fd3-ad7e-a9bec771b224', 75, NULL, true, '{"id": "f83c5bdb-70f6-4fd3-ad7e-a9bec771b224", "role": "professional", "userId": "f83c5bdb-70f6-4fd3-ad7e-a9bec771b224", "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "joinedAt": "2027-01-07T10:00:00.183Z", "caregiverId": null, "displayName": ""}');
INSERT INTO public.notes VALUES
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'note', 'd98e88a0-d165-4551-8990-9865eb0286f9', 17, '2027-01-07T10:00:00.000Z', false, '{"id": "d98e88a0-d165-4551-8990-9865eb0286f9", "kind": "handover", "text": "שלום مرحبا Привет 🌿 it''s \"quoted\"", "byRole": "admin", "byUser": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "editedAt": "2027-01-07T10:00:00.000Z", "editedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "writtenAt": "2027-01-07T10:00:00.000Z"}');
INSERT INTO public.notifications VALUES
	('e8df1337-68c7-499a-8ed6-acad03563c0a', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'memberJoined', 'member-joined:a61b369a-61dd-476c-83c4-ccb5d405bd67:2027-01-07T10:00:00.120Z', 'a61b369a-61dd-476c-83c4-ccb5d405bd67', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:00.12+00', NULL),
	('4b53372a-c40f-4dc8-95ec-055a371bdc98', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'memberJoined', 'member-joined:ca123ebf-5900-4fe2-9aca-bd8b75769188:2027-01-07T10:00:00.153Z', 'ca123ebf-5900-4fe2-9aca-bd8b75769188', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:00.153+00', NULL),
	('30db6313-cde9-4076-a072-ec86f59b66ba', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'memberJoined', 'member-joined:f83c5bdb-70f6-4fd3-ad7e-a9bec771b224:2027-01-07T10:00:00.183Z', 'f83c5bdb-70f6-4fd3-ad7e-a9bec771b224', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:00.183+00', NULL),
	('524b761d-9ad3-46d9-850a-5a44471cd79d', 'f83c5bdb-70f6-4fd3-ad7e-a9bec771b224', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'note', 'note:d98e88a0-d165-4551-8990-9865eb0286f9', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '{admin,family,caregiver,professional}', '/notes/d98e88a0-d165-4551-8990-9865eb0286f9', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('a60a6d30-8fcf-4305-ac6a-44c1cbf9a493', 'ca123ebf-5900-4fe2-9aca-bd8b75769188', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'note', 'note:d98e88a0-d165-4551-8990-9865eb0286f9', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '{admin,family,caregiver,professional}', '/notes/d98e88a0-d165-4551-8990-9865eb0286f9', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('18009b81-2b08-4fdf-ab9f-db7d7e1bf3e3', 'a61b369a-61dd-476c-83c4-ccb5d405bd67', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'note', 'note:d98e88a0-d165-4551-8990-9865eb0286f9', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '{admin,family,caregiver,professional}', '/notes/d98e88a0-d165-4551-8990-9865eb0286f9', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('15fe4b4d-0e45-4471-b46e-73df7ca25b41', 'ca123ebf-5900-4fe2-9aca-bd8b75769188', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'medicationChanged', 'medication.changed:ee7d3c7a-66b8-40f0-a2e0-f3cb8cb2534b', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('db71d8e0-5e43-43bb-b912-5434d7082122', 'a61b369a-61dd-476c-83c4-ccb5d405bd67', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'medicationChanged', 'medication.changed:ee7d3c7a-66b8-40f0-a2e0-f3cb8cb2534b', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('53945c6c-5da3-4eaa-9338-391250eef412', 'a61b369a-61dd-476c-83c4-ccb5d405bd67', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'doseMarked', 'dose.marked:2027-01-07T10:30:00.000Z:given:0:0', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "سُجِّل إعطاء جرعة الساعة 12:30.", "title": "أُعطيت جرعة"}, "en": {"body": "A dose for 12:30 was recorded as given.", "title": "Dose given"}, "he": {"body": "נרשם שניתנה מנה של 12:30.", "title": "מנה ניתנה"}, "ru": {"body": "Дано лекарство, назначенное на 12:30.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('cdff12e9-b5c8-478b-9310-58ead274ecd6', 'a61b369a-61dd-476c-83c4-ccb5d405bd67', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'doseUndone', 'dose.retracted:1c34f41f-527f-4f37-8b58-6528af68f42a', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "أُلغي تسجيل إعطاء جرعة الساعة 12:30. يُرجى السؤال قبل إعطائها.", "title": "أُلغي تسجيل"}, "en": {"body": "A dose for 12:30 is no longer recorded as given. Ask before giving it.", "title": "A mark was undone"}, "he": {"body": "בוטל הסימון ״ניתנה״ למנה של 12:30. יש לברר לפני שנותנים.", "title": "סימון בוטל"}, "ru": {"body": "С приёма в 12:30 снята отметка «Дано». Уточните, прежде чем давать лекарство.", "title": "Отметка снята"}}', '2027-01-07 10:00:00+00', NULL),
	('817d6266-b9cd-44f6-ae52-1bf3e2fffe98', 'a61b369a-61dd-476c-83c4-ccb5d405bd67', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'doseMarked', 'dose.marked:2027-01-07T10:30:00.000Z:given:0:1', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "سُجِّل إعطاء جرعة الساعة 12:30.", "title": "أُعطيت جرعة"}, "en": {"body": "A dose for 12:30 was recorded as given.", "title": "Dose given"}, "he": {"body": "נרשם שניתנה מנה של 12:30.", "title": "מנה ניתנה"}, "ru": {"body": "Дано лекарство, назначенное на 12:30.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('05f3d333-5c83-48d1-ba5d-9b4a8735078d', 'a61b369a-61dd-476c-83c4-ccb5d405bd67', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'doseMarked', 'dose.marked:bd03d029-52fe-491c-ac3d-90e50b9ec6c8', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "أُعطيت جرعة عند الحاجة الساعة 12:00.", "title": "أُعطيت جرعة"}, "en": {"body": "An as-needed dose was given at 12:00.", "title": "Dose given"}, "he": {"body": "מנה לפי הצורך ניתנה ב־12:00.", "title": "מנה ניתנה"}, "ru": {"body": "Лекарство по необходимости дано в 12:00.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('8202ae77-08cf-4632-aa5e-0f239bc050bc', 'ca123ebf-5900-4fe2-9aca-bd8b75769188', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'medicationChanged', 'medication.changed:6a338bff-b1fb-41ad-af46-c5e5603477e6', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "أُوقف علاج مؤقتًا"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication paused"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "טיפול תרופתי הושהה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Приём поставлен на паузу"}}', '2027-01-07 10:00:00+00', NULL),
	('15415cb4-28c4-42bb-9bbe-1afaaaf0d29c', 'a61b369a-61dd-476c-83c4-ccb5d405bd67', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'medicationChanged', 'medication.changed:6a338bff-b1fb-41ad-af46-c5e5603477e6', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "أُوقف علاج مؤقتًا"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication paused"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "טיפול תרופתי הושהה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Приём поставлен на паузу"}}', '2027-01-07 10:00:00+00', NULL),
	('f69d5ffb-4250-438b-b8b1-7e74f640794b', 'ca123ebf-5900-4fe2-9aca-bd8b75769188', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'medicationChanged', 'medication.changed:dd3b3fdf-68be-4f32-9a3a-cf79730facba', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "حُذف دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication deleted"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תרופה נמחקה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Лекарство удалено"}}', '2027-01-07 10:00:00+00', NULL),
	('5949648d-192e-4489-bf04-88f580d6bbb1', 'a61b369a-61dd-476c-83c4-ccb5d405bd67', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'medicationChanged', 'medication.changed:dd3b3fdf-68be-4f32-9a3a-cf79730facba', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "حُذف دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication deleted"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תרופה נמחקה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Лекарство удалено"}}', '2027-01-07 10:00:00+00', NULL),
	('3a8d73a3-8566-404c-8c55-64e76b57a4ee', 'ca123ebf-5900-4fe2-9aca-bd8b75769188', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'medicationChanged', 'medication.changed:b5553013-72eb-4fdc-ba76-06c31015387c', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "حُذف دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication deleted"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תרופה נמחקה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Лекарство удалено"}}', '2027-01-07 10:00:00+00', NULL),
	('2d66f25c-8bc6-49b4-ace3-6f8671cda441', 'a61b369a-61dd-476c-83c4-ccb5d405bd67', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'medicationChanged', 'medication.changed:b5553013-72eb-4fdc-ba76-06c31015387c', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "حُذف دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication deleted"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תרופה נמחקה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Лекарство удалено"}}', '2027-01-07 10:00:00+00', NULL),
	('7436c45e-414d-41da-a05b-4c49c630ffea', '661b1a6e-2329-40bc-a48b-da242d42fb5e', NULL, 'chatReply', 'chatReply/06c4a2d1-db44-4261-b868-6407da5778f6/0039fa71-4a9f-4891-bb46-f3d28aabc534', NULL, NULL, '/console/06c4a2d1-db44-4261-b868-6407da5778f6', '{"ar": {"body": "هناك سؤال بانتظار الرد.", "title": "رسالة جديدة"}, "en": {"body": "Open the console to answer.", "title": "New message"}, "he": {"body": "שאלה ממתינה למענה.", "title": "הודעה חדשה"}, "ru": {"body": "Вопрос ждёт ответа.", "title": "Новое сообщение"}}', '2027-01-07 10:00:00+00', NULL),
	('82f9f78d-f370-407e-866b-8ebb3909c49f', 'ca123ebf-5900-4fe2-9aca-bd8b75769188', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'medicationChanged', 'medication.changed:d977b507-f76e-4fe9-bd84-9818e9bc6703', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '{admin,family,caregiver}', '/medications/e9a0bfce-c355-4387-b75d-32bdf7d74a71', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "عُدّل دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication changed"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "שינוי בתרופה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Назначение изменено"}}', '2027-01-07 10:00:00+00', NULL),
	('36aa9cfc-996a-475c-95a4-3831966a7c4d', 'a61b369a-61dd-476c-83c4-ccb5d405bd67', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'medicationChanged', 'medication.changed:d977b507-f76e-4fe9-bd84-9818e9bc6703', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '{admin,family,caregiver}', '/medications/e9a0bfce-c355-4387-b75d-32bdf7d74a71', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "عُدّل دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication changed"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "שינוי בתרופה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Назначение изменено"}}', '2027-01-07 10:00:00+00', NULL),
	('db5992dc-bcc0-4cb9-b45b-c8bf9f9e5fb3', 'ca123ebf-5900-4fe2-9aca-bd8b75769188', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'medicationChanged', 'medication.changed:72957faf-0efe-4780-8638-845131bea883', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('175ecdab-306a-48ae-86b2-fb04c7dedd4b', 'a61b369a-61dd-476c-83c4-ccb5d405bd67', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'medicationChanged', 'medication.changed:72957faf-0efe-4780-8638-845131bea883', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('fdbac4a0-dcc3-45ff-88b9-54ed5696eaa5', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', NULL, 'chatReply', 'chatReply/06c4a2d1-db44-4261-b868-6407da5778f6/c6bbc8a5-372a-4602-854f-e24610d92a5e', NULL, NULL, '/chat/06c4a2d1-db44-4261-b868-6407da5778f6', '{"ar": {"body": "الردّ بانتظارك في محادثة الاستشارة.", "title": "وصل ردّ على سؤالك"}, "en": {"body": "Open the conversation to read the answer.", "title": "The expert replied"}, "he": {"body": "התשובה מחכה בשיחת הייעוץ.", "title": "התקבלה תשובה לשאלה שלך"}, "ru": {"body": "Откройте консультацию, чтобы прочитать ответ.", "title": "Ответ эксперта"}}', '2027-01-07 10:00:00+00', NULL),
	('61f9aea5-7848-4425-a18c-0630b51be950', 'a61b369a-61dd-476c-83c4-ccb5d405bd67', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'missedDose', 'dose.missed:32138adc-e9b6-543d-914c-72944a6d7145', NULL, '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "لم تُسجَّل جرعة الساعة 21:00 (7 كانون الثاني). يُرجى السؤال قبل إعطائها.", "title": "جرعة فائتة"}, "en": {"body": "A dose due at 21:00 (7 January) was not recorded. Ask before giving it.", "title": "Missed dose"}, "he": {"body": "מנה של 21:00 (7 בינואר) לא נרשמה. יש לברר לפני שנותנים.", "title": "מנה הוחמצה"}, "ru": {"body": "Приём в 21:00 (7 января) не отмечен. Уточните, прежде чем давать лекарство.", "title": "Приём не отмечен"}}', '2027-01-08 10:00:00+00', NULL),
	('bd4992d7-69ab-4af8-a5ac-326183ba4d58', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'missedDose', 'dose.missed:32138adc-e9b6-543d-914c-72944a6d7145', NULL, '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "لم تُسجَّل جرعة الساعة 21:00 (7 كانون الثاني). يُرجى السؤال قبل إعطائها.", "title": "جرعة فائتة"}, "en": {"body": "A dose due at 21:00 (7 January) was not recorded. Ask before giving it.", "title": "Missed dose"}, "he": {"body": "מנה של 21:00 (7 בינואר) לא נרשמה. יש לברר לפני שנותנים.", "title": "מנה הוחמצה"}, "ru": {"body": "Приём в 21:00 (7 января) не отмечен. Уточните, прежде чем давать лекарство.", "title": "Приём не отмечен"}}', '2027-01-08 10:00:00+00', NULL),
	('3d833c9c-f383-4ca1-948b-5b46d574822b', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '347f2599-21b1-48bb-9ae8-2ce8684109da', 'documentExpiry', 'document-expiry:5305226f-f7a7-4be3-b6a1-fbe82d3b0421:visa:2027-02-06:60', NULL, '{admin}', '/caregivers/5305226f-f7a7-4be3-b6a1-fbe82d3b0421', '{"ar": {"body": "يمكن معرفة ما يلزم تجديده في مارفا.", "title": "وثيقة لمقدّم/ة الرعاية تنتهي صلاحيتها قريبًا"}, "en": {"body": "Open Marva to see which one to renew.", "title": "A caregiver’s document expires soon"}, "he": {"body": "במרווה אפשר לראות מה צריך לחדש.", "title": "מסמך של המטפל/ת עומד לפוג"}, "ru": {"body": "Откройте Марву и посмотрите, что продлить.", "title": "Скоро истекает срок документа сиделки"}}', '2027-01-08 10:00:00+00', NULL);
INSERT INTO public.payslips VALUES
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'payslip', 'da9622c0-1452-4095-b643-de4049d367f3', 71, NULL, false, '{"id": "da9622c0-1452-4095-b643-de4049d367f3", "net": 330.85, "gross": 367.61, "hours": {"holiday": 0, "regular": 10.5, "restDay": 0}, "lines": [{"kind": "regular", "rate": 35.01, "unit": "minute", "amount": 367.61, "quantity": 630}], "month": "2027-01", "state": "final", "terms": {"payType": "hourly", "baseRate": 35.01, "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "employeeDeductPct": 10}, "basePay": null, "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "setAside": 0, "workTime": {"minutes": {"holiday": 0, "regular": 630, "restDay": 0}, "leaveDays": 0, "premiumDays": null}, "amountDue": 280.85, "createdAt": "2027-01-07T10:00:00.000Z", "editorIds": {"e1377a87-1ae7-5567-8463-58727f24522a": "f944b9b3-ad2a-4619-b86c-3916aab157f8"}, "totalCost": 393.34, "employerSs": 25.73, "adjustments": [{"id": "e1377a87-1ae7-5567-8463-58727f24522a", "kind": "advance", "label": "Advance", "amount": 50}], "caregiverId": "5305226f-f7a7-4be3-b6a1-fbe82d3b0421", "finalizedAt": "2027-01-07T10:00:00.000Z", "finalizedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "patientName": "Rivka Levi", "leaveBalance": 13, "supersedesId": null, "caregiverName": "Maria Santos", "employeeDeduct": 36.76}');
INSERT INTO public.purchases VALUES
	('1abb75a9-4142-45c6-8918-6ff9b263f73c', 'expert_conversation', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '2027-01-07 10:00:00+00');
INSERT INTO public.rate_limits VALUES
	('create-circle:f944b9b3-ad2a-4619-b86c-3916aab157f8', 1, 1799385931241),
	('join-by-user:a61b369a-61dd-476c-83c4-ccb5d405bd67', 0, 1799383231278),
	('join-by-user:ca123ebf-5900-4fe2-9aca-bd8b75769188', 0, 1799383231311),
	('join-by-address:127.0.0.1', 0, 1799383231279),
	('join-by-user:f83c5bdb-70f6-4fd3-ad7e-a9bec771b224', 0, 1799383231342),
	('receipt-upload:f944b9b3-ad2a-4619-b86c-3916aab157f8', 1, 1799382931999),
	('sign-in:127.0.0.1', 0, 1799382391210);
INSERT INTO public.receipt_files VALUES
	('ff4343ac-7922-422a-84b5-88d4035f19da.jpg', '347f2599-21b1-48bb-9ae8-2ce8684109da', '0d926fec-29c0-4280-8b9d-1739c50bc99f', NULL);
INSERT INTO public.sessions VALUES
	('c21831f8-9e29-4eca-96d0-5919db88cd60', 'f944b9b3-ad2a-4619-b86c-3916aab157f8', '2027-02-06 10:00:00.071+00'),
	('6c44b715-217f-4ce9-aae2-a626a50242aa', 'a61b369a-61dd-476c-83c4-ccb5d405bd67', '2027-02-06 10:00:00.113+00'),
	('8c389414-862b-4d61-bd96-42a2d7101bfc', 'ca123ebf-5900-4fe2-9aca-bd8b75769188', '2027-02-06 10:00:00.144+00'),
	('2d3dc9d6-4c3e-4fff-9604-b9e5f7f66877', 'f83c5bdb-70f6-4fd3-ad7e-a9bec771b224', '2027-02-06 10:00:00.177+00'),
	('e3be94a8-92c3-428b-bd9e-475c3a85bccc', '661b1a6e-2329-40bc-a48b-da242d42fb5e', '2027-02-06 10:00:00+00');
INSERT INTO public.shifts VALUES
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'shift', '1dc128d3-f7c4-4e86-82e0-ee9d72ff7eaf', 62, '2027-01-06T23:00:00.000Z', false, '{"id": "1dc128d3-f7c4-4e86-82e0-ee9d72ff7eaf", "end": "2027-01-07T06:30:00.000Z", "kind": "regular", "note": null, "start": "2027-01-06T23:00:00.000Z", "state": "approved", "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "loggedAt": "2027-01-07T10:00:00.000Z", "loggedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "revision": 1, "editorIds": {}, "leaveDates": [], "reviewedAt": "2027-01-07T10:00:00.000Z", "reviewedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "caregiverId": "5305226f-f7a7-4be3-b6a1-fbe82d3b0421"}'),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'shift', '4da6ca6f-1318-4d67-af8b-e4f1030f176a', 65, '2027-01-07T07:00:00.000Z', false, '{"id": "4da6ca6f-1318-4d67-af8b-e4f1030f176a", "end": "2027-01-07T10:00:00.000Z", "kind": "regular", "note": null, "start": "2027-01-07T07:00:00.000Z", "state": "approved", "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "loggedAt": "2027-01-07T10:00:00.000Z", "loggedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "revision": 2, "editorIds": {"end": "f944b9b3-ad2a-4619-b86c-3916aab157f8"}, "leaveDates": [], "reviewedAt": "2027-01-07T10:00:00.000Z", "reviewedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "caregiverId": "5305226f-f7a7-4be3-b6a1-fbe82d3b0421"}');
INSERT INTO public.task_instances VALUES
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'taskInstance', '3d11eb8a-60d7-5234-9ed2-48b9254a93d4', 46, '2027-01-07', false, '{"id": "3d11eb8a-60d7-5234-9ed2-48b9254a93d4", "date": "2027-01-07", "note": null, "time": null, "state": "done", "title": "Walk", "doneAt": "2027-01-07T10:00:00.000Z", "doneBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "createdBy": null, "assigneeId": null, "templateId": "c044ccbe-8c7f-4a0d-8177-cc31c2dd3b5d"}'),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'taskInstance', 'ee73aa9a-f188-4283-9249-7ee6cd9fa613', 53, '2027-01-07', false, '{"id": "ee73aa9a-f188-4283-9249-7ee6cd9fa613", "date": "2027-01-07", "note": null, "time": null, "state": "open", "title": "Buy gloves", "doneAt": null, "doneBy": null, "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "createdBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "assigneeId": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "templateId": null}');
INSERT INTO public.task_templates VALUES
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'taskTemplate', 'c044ccbe-8c7f-4a0d-8177-cc31c2dd3b5d', 49, NULL, false, '{"id": "c044ccbe-8c7f-4a0d-8177-cc31c2dd3b5d", "time": "17:00", "title": "Walk", "active": true, "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "assigneeId": null, "repeatDays": [0, 1, 2, 3, 4, 5, 6], "effectiveFrom": "2027-01-08", "previousRevisions": [{"time": null, "title": "Walk", "active": true, "assigneeId": null, "repeatDays": [0, 1, 2, 3, 4, 5, 6], "effectiveFrom": "2027-01-07"}]}');
INSERT INTO public.users VALUES
	('f944b9b3-ad2a-4619-b86c-3916aab157f8', 'google:f60e47e7-2c52-4ce3-ab8a-b8aaa23243e7', 'Dana Levi', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.048+00'),
	('a61b369a-61dd-476c-83c4-ccb5d405bd67', 'google:42ae78d8-3a1f-4a6a-a822-56c0a6c90ea9', 'Yossi Levi', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.11+00'),
	('ca123ebf-5900-4fe2-9aca-bd8b75769188', 'google:7cdec27d-41ba-4761-a61e-1a7655128394', 'Maria Santos', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.142+00'),
	('f83c5bdb-70f6-4fd3-ad7e-a9bec771b224', 'google:744e354a-d127-4f77-b261-7bd52a4da7a5', 'Samira Haddad', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.175+00'),
	('661b1a6e-2329-40bc-a48b-da242d42fb5e', 'google:14e4c07b-dc93-46c2-a0e1-4698a3f7ff47', 'Yael Mor', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00+00');
INSERT INTO public.vital_readings VALUES
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'vital', 'c461b11c-1ab1-50b4-99d6-77bbb9424b38', 10, '2027-01-07T10:00:00.000Z', false, '{"id": "c461b11c-1ab1-50b4-99d6-77bbb9424b38", "note": null, "type": "pulse", "unit": "bpm", "byUser": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "value1": 71, "value2": null, "takenAt": "2027-01-07T10:00:00.000Z", "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "correctedAt": null, "correctedBy": null, "mealContext": null}'),
	('347f2599-21b1-48bb-9ae8-2ce8684109da', 'vital', '6d88e614-0eaf-4516-9286-736f8c204113', 13, '2027-01-07T10:00:00.000Z', false, '{"id": "6d88e614-0eaf-4516-9286-736f8c204113", "note": null, "type": "bp", "unit": "mmHg", "byUser": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "value1": 131, "value2": 84, "takenAt": "2027-01-07T10:00:00.000Z", "circleId": "347f2599-21b1-48bb-9ae8-2ce8684109da", "correctedAt": "2027-01-07T10:00:00.000Z", "correctedBy": "f944b9b3-ad2a-4619-b86c-3916aab157f8", "mealContext": null}');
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
