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
	('alo1YpRMQaFArJ1PN07zselQBeuRsx-DYmVp-gnXQtc', '7b5fcda5-fdcb-4024-9654-258c44842745', '7f6bba71-f846-4651-bc55-8b2008477aec');
INSERT INTO public.calendar_settings VALUES
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'calendarSettings', '7b5fcda5-fdcb-4024-9654-258c44842745', 30, NULL, false, '{"id": "7b5fcda5-fdcb-4024-9654-258c44842745", "holidayTraditions": []}');
INSERT INTO public.caregiver_profiles VALUES
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'caregiverProfile', 'feb1292d-c414-4615-b240-c3e7abd843f6', 53, NULL, false, '{"id": "feb1292d-c414-4615-b240-c3e7abd843f6", "name": "Maria Santos", "active": true, "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "restWeekday": 6}'),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'caregiverProfile', '89fdd9c0-7a65-4f34-852a-5f7955fe325e', 55, NULL, true, '{"id": "89fdd9c0-7a65-4f34-852a-5f7955fe325e", "name": "Maria Santos", "active": true, "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "restWeekday": 6}');
INSERT INTO public.caregivers VALUES
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'caregiver', '89fdd9c0-7a65-4f34-852a-5f7955fe325e', 55, NULL, true, '{"id": "89fdd9c0-7a65-4f34-852a-5f7955fe325e", "name": "Maria Santos", "active": true, "origin": "foreign", "userId": null, "endDate": null, "payType": "hourly", "baseRate": 40, "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "createdAt": "2027-01-07T10:00:00.000Z", "editorIds": {}, "startDate": "2026-01-01", "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "payslipLocale": null, "priorLeaveDays": null, "visaExpiryDate": null, "documentCheckAt": null, "holidaysPerYear": null, "leaveDaysPerYear": 12, "permitExpiryDate": null, "employeeDeductPct": 10, "insuranceExpiryDate": null}'),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'caregiver', 'feb1292d-c414-4615-b240-c3e7abd843f6', 77, NULL, false, '{"id": "feb1292d-c414-4615-b240-c3e7abd843f6", "name": "Maria Santos", "active": true, "origin": "foreign", "userId": null, "endDate": null, "payType": "hourly", "baseRate": 35.01, "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "createdAt": "2027-01-07T10:00:00.000Z", "editorIds": {"baseRate": "7f6bba71-f846-4651-bc55-8b2008477aec", "visaExpiryDate": "7f6bba71-f846-4651-bc55-8b2008477aec"}, "startDate": "2026-01-01", "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "payslipLocale": null, "priorLeaveDays": null, "visaExpiryDate": "2027-02-06", "documentCheckAt": "2027-01-23T06:00:00.000Z", "holidaysPerYear": null, "leaveDaysPerYear": 12, "permitExpiryDate": null, "employeeDeductPct": 10, "insuranceExpiryDate": null}');
INSERT INTO public.chat_credits VALUES
	('7f6bba71-f846-4651-bc55-8b2008477aec', 0, '9513f6ed-d8b8-418f-9c8e-960dba1a8322');
INSERT INTO public.chat_messages VALUES
	('2a70d9b4-6558-4ab5-81f4-943d40e8642c', 1, '111874ed-7813-4667-af9e-64e60948a0a0', 'asker', NULL, 'שאלה', '{"profile": {"birthYear": 1941}}', '2027-01-07 10:00:00+00'),
	('2a70d9b4-6558-4ab5-81f4-943d40e8642c', 2, '3823f74c-00ac-462c-a5fa-6baddca5d960', 'expert', '9584e787-b0d9-4b3c-9aae-d76c8ad8cbfd', 'Ответ', NULL, '2027-01-07 10:00:00+00');
INSERT INTO public.chat_sessions VALUES
	('2a70d9b4-6558-4ab5-81f4-943d40e8642c', '7f6bba71-f846-4651-bc55-8b2008477aec', '7b5fcda5-fdcb-4024-9654-258c44842745', '9584e787-b0d9-4b3c-9aae-d76c8ad8cbfd', 'labor', '2027-01-07 10:00:00+00', NULL, true, 2, 0, 0);
INSERT INTO public.circle_profiles VALUES
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'circle', '7b5fcda5-fdcb-4024-9654-258c44842745', 9, NULL, false, '{"id": "7b5fcda5-fdcb-4024-9654-258c44842745", "contacts": [{"id": "6397a6b8-2eda-4744-848c-2343e225d6f3", "name": "Clinic", "phone": "04-000-0117", "relation": null}], "timezone": "Asia/Jerusalem", "allergies": "Penicillin, noted on 2027-01-07", "birthYear": null, "createdBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "conditions": "", "statusNote": "שלום مرحبا Привет 🌿 it''s \"quoted\"", "patientName": "Rivka Levi", "statusNoteAt": "2027-01-07T10:00:00.000Z", "statusNoteBy": "7f6bba71-f846-4651-bc55-8b2008477aec"}');
INSERT INTO public.circles VALUES
	('7b5fcda5-fdcb-4024-9654-258c44842745', 77);
INSERT INTO public.commits VALUES
	('7b5fcda5-fdcb-4024-9654-258c44842745', 1, 946368775, NULL, NULL, '[{"id": "7b5fcda5-fdcb-4024-9654-258c44842745", "type": "circle"}, {"id": "7f6bba71-f846-4651-bc55-8b2008477aec", "type": "member"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 2, 1295427634, NULL, NULL, '[{"id": "ed851435-439c-4d84-8337-2e0ee805fbeb", "type": "member"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 3, 426842343, NULL, NULL, '[{"id": "7d979f68-1fc3-4666-935c-0e42ec258e86", "type": "member"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 4, 1468144950, NULL, NULL, '[{"id": "e3bcc710-b818-4557-8c46-6dce576d3edf", "type": "member"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 5, 1430299868, '7f6bba71-f846-4651-bc55-8b2008477aec', 'e0458442-bb15-4302-93ae-34358df63023', '[{"id": "7b5fcda5-fdcb-4024-9654-258c44842745", "type": "circle"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 6, 1322660607, '7f6bba71-f846-4651-bc55-8b2008477aec', '96fd3b9f-e56c-4365-9c4f-4a39de1ff45d', '[{"id": "7b5fcda5-fdcb-4024-9654-258c44842745", "type": "circle"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 7, 1354623925, '7f6bba71-f846-4651-bc55-8b2008477aec', '4dc9d200-40aa-4f7e-a0a3-25ff60668714', '[{"id": "7b5fcda5-fdcb-4024-9654-258c44842745", "type": "circle"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 8, 1803905239, '7f6bba71-f846-4651-bc55-8b2008477aec', '4c8d3e78-a297-4db4-81b1-16aceb67fa3e', '[{"id": "7b5fcda5-fdcb-4024-9654-258c44842745", "type": "circle"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 9, 840380602, '7f6bba71-f846-4651-bc55-8b2008477aec', 'd157c769-2001-4e48-af94-c569c0a6a3da', '[{"id": "7b5fcda5-fdcb-4024-9654-258c44842745", "type": "circle"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 10, 1336494338, '7f6bba71-f846-4651-bc55-8b2008477aec', 'cd7e6428-aab4-4638-ae28-30a02c9b39da', '[{"id": "dac85b35-201e-4192-a0b8-aa223f15830b", "type": "vital"}, {"id": "f72755ef-909e-5ae6-8cde-2d45b7b55304", "type": "vital"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 11, 1181102648, '7f6bba71-f846-4651-bc55-8b2008477aec', 'cdaf2756-87dc-4b8e-881c-13e64daaaf21', '[{"id": "dac85b35-201e-4192-a0b8-aa223f15830b", "type": "vital"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 12, 1544457118, '7f6bba71-f846-4651-bc55-8b2008477aec', 'c076469a-d030-4713-81e2-c67474aeb2c5', '[{"id": "dac85b35-201e-4192-a0b8-aa223f15830b", "type": "vital"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 13, 1674714784, '7f6bba71-f846-4651-bc55-8b2008477aec', '7ef9016f-36da-4862-91e9-5b9e1b2d72a6', '[{"id": "dac85b35-201e-4192-a0b8-aa223f15830b", "type": "vital"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 14, 80871476, '7f6bba71-f846-4651-bc55-8b2008477aec', '2c5488d6-88df-43ba-bdd6-1072420ae08d', '[{"id": "687b5c7c-671a-4b9e-ba5c-39c9a3048340", "type": "note"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 15, 198996746, '7f6bba71-f846-4651-bc55-8b2008477aec', 'b7660830-d96a-41ad-8937-ba564e01a582', '[{"id": "687b5c7c-671a-4b9e-ba5c-39c9a3048340", "type": "note"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 16, 1660408157, '7f6bba71-f846-4651-bc55-8b2008477aec', '93da2d9e-da93-404b-9688-d3ea2f2ee7d8', '[{"id": "687b5c7c-671a-4b9e-ba5c-39c9a3048340", "type": "note"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 17, 125809160, '7f6bba71-f846-4651-bc55-8b2008477aec', '2eb6cd33-d4e3-49d2-8571-ba39b43fa9b3', '[{"id": "687b5c7c-671a-4b9e-ba5c-39c9a3048340", "type": "note"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 18, 1573215510, '7f6bba71-f846-4651-bc55-8b2008477aec', '1f3cecd2-a40f-4f48-b16c-ecee1c46c22f', '[{"id": "7a20f7d2-3160-4cfa-9d22-a049f5a0f445", "type": "event"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 19, 1777578517, '7f6bba71-f846-4651-bc55-8b2008477aec', 'ea328c91-16ec-44b0-85dd-45645579ae7b', '[{"id": "7a20f7d2-3160-4cfa-9d22-a049f5a0f445", "type": "event"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 20, 1273635946, '7f6bba71-f846-4651-bc55-8b2008477aec', '93e5c3d4-9172-4f2b-a48a-f76855b1ecfc', '[{"id": "7a20f7d2-3160-4cfa-9d22-a049f5a0f445", "type": "event"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 21, 2056705245, '7f6bba71-f846-4651-bc55-8b2008477aec', '6a1b1788-bc3b-4306-a854-5f6b0a6f1b02', '[{"id": "7a20f7d2-3160-4cfa-9d22-a049f5a0f445", "type": "event"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 22, 1540906938, '7f6bba71-f846-4651-bc55-8b2008477aec', 'edd42204-edcb-4e9e-aae1-2cad3cc259cc', '[{"id": "7a20f7d2-3160-4cfa-9d22-a049f5a0f445", "type": "event"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 23, 693393798, '7f6bba71-f846-4651-bc55-8b2008477aec', '1c4b28a3-6ee1-4569-88ce-7a6a8d7f75c3', '[{"id": "7a20f7d2-3160-4cfa-9d22-a049f5a0f445", "type": "event"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 24, 1446321637, '7f6bba71-f846-4651-bc55-8b2008477aec', 'c740a083-c8fd-4fe0-82e4-91790a0aa87e', '[{"id": "7a20f7d2-3160-4cfa-9d22-a049f5a0f445", "type": "event"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 25, 1640269879, '7f6bba71-f846-4651-bc55-8b2008477aec', 'd851fd0f-0451-47c7-a699-f49ba217f770', '[{"id": "7a20f7d2-3160-4cfa-9d22-a049f5a0f445", "type": "event"}, {"id": "124a7406-b52b-5146-a5ca-dc93d4835c59", "type": "event"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 26, 985340362, '7f6bba71-f846-4651-bc55-8b2008477aec', '84f3c3fc-e966-44af-8f53-98259c0c1b73', '[{"id": "7a20f7d2-3160-4cfa-9d22-a049f5a0f445", "type": "event"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 27, 620417249, '7f6bba71-f846-4651-bc55-8b2008477aec', 'f9ebe0e3-5224-497e-afb1-313df79adc10', '[{"id": "7a20f7d2-3160-4cfa-9d22-a049f5a0f445", "type": "event"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 28, 1086975722, '7f6bba71-f846-4651-bc55-8b2008477aec', '455766f2-df76-432b-a9a5-69f4b93ea4e4', '[{"id": "7a20f7d2-3160-4cfa-9d22-a049f5a0f445", "type": "event"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 29, 154692494, '7f6bba71-f846-4651-bc55-8b2008477aec', '9125168c-c236-4520-b48b-3f89665b0e06', '[{"id": "7b5fcda5-fdcb-4024-9654-258c44842745", "type": "calendarSettings"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 30, 1342829367, '7f6bba71-f846-4651-bc55-8b2008477aec', '4edc0b1d-2f7d-453c-8d6e-6ba419e23db4', '[{"id": "7b5fcda5-fdcb-4024-9654-258c44842745", "type": "calendarSettings"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 31, 446693317, '7f6bba71-f846-4651-bc55-8b2008477aec', '2fb533bd-d47f-4154-84c3-ab40f0c15ea6', '[{"id": "7454799f-dd6b-48ac-aae1-10b4a8a856d4", "type": "medication"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 32, 903859589, '7f6bba71-f846-4651-bc55-8b2008477aec', 'ef14ed50-d953-4d90-9491-62dc5025e69d', '[{"id": "29dadb4f-9fa9-5b89-9494-5a68f07eaf9c", "type": "doseEvent"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 33, 688964280, '7f6bba71-f846-4651-bc55-8b2008477aec', 'cf2eaafa-7eeb-4cf6-ba6d-81d5c8a08306', '[{"id": "29dadb4f-9fa9-5b89-9494-5a68f07eaf9c", "type": "doseEvent"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 34, 315492089, '7f6bba71-f846-4651-bc55-8b2008477aec', '24fbd318-3f5b-44b5-9e6f-4d683b44b3d9', '[{"id": "29dadb4f-9fa9-5b89-9494-5a68f07eaf9c", "type": "doseEvent"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 35, 293438112, '7f6bba71-f846-4651-bc55-8b2008477aec', 'efcf2b25-f50c-4831-a309-fd369f32f01a', '[{"id": "29dadb4f-9fa9-5b89-9494-5a68f07eaf9c", "type": "doseEvent"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 36, 1098926838, '7f6bba71-f846-4651-bc55-8b2008477aec', 'fc345726-0bfc-451d-9bc3-842750c4302b', '[{"id": "3c295e0f-d244-51b7-8fef-087aec3234c6", "type": "doseEvent"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 37, 1942501018, '7f6bba71-f846-4651-bc55-8b2008477aec', 'c34bbad2-962b-4fab-8325-ddbd6d7bee39', '[{"id": "7454799f-dd6b-48ac-aae1-10b4a8a856d4", "type": "medication"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 38, 927695573, '7f6bba71-f846-4651-bc55-8b2008477aec', 'ba1caffd-6b5e-46e3-b004-5b3d7516a588', '[{"id": "bbc97c86-0572-45eb-a527-92ecca302d6f", "type": "medication"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 39, 306309869, '7f6bba71-f846-4651-bc55-8b2008477aec', 'ad1cc768-46e8-41a2-b276-23016f287c3d', '[{"id": "60ce6a3a-6150-4e84-adf0-4cb5ddad00a4", "type": "doseEvent"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 40, 294373794, '7f6bba71-f846-4651-bc55-8b2008477aec', '3ca85875-5004-4b2d-9f91-743c923591ed', '[{"id": "bbc97c86-0572-45eb-a527-92ecca302d6f", "type": "medication"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 41, 1538795419, '7f6bba71-f846-4651-bc55-8b2008477aec', '22af98cd-12db-4967-869d-6c9d59e3754f', '[{"id": "bbc97c86-0572-45eb-a527-92ecca302d6f", "type": "medication"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 42, 185198749, '7f6bba71-f846-4651-bc55-8b2008477aec', 'a8416360-6e71-4f65-8989-25c16fcd0340', '[{"id": "bbc97c86-0572-45eb-a527-92ecca302d6f", "type": "medication"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 43, 798948641, '7f6bba71-f846-4651-bc55-8b2008477aec', 'ed053ce3-7bf9-4f2f-aed2-78b56f625215', '[{"id": "1d76e30e-b1a4-4e93-bc65-123ea001a636", "type": "taskTemplate"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 44, 1334219222, '7f6bba71-f846-4651-bc55-8b2008477aec', 'aa60dd23-35d8-4df1-822b-a30776b7e199', '[{"id": "19ad5314-ae77-53f3-aedf-96e2555904ac", "type": "taskInstance"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 45, 1033692503, '7f6bba71-f846-4651-bc55-8b2008477aec', '4f5b83fd-0884-4997-86e7-341048f06ace', '[{"id": "1d76e30e-b1a4-4e93-bc65-123ea001a636", "type": "taskTemplate"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 46, 1922518168, '7f6bba71-f846-4651-bc55-8b2008477aec', '2a479e7c-c9b3-4739-9f55-68ee2c46f557', '[{"id": "1d76e30e-b1a4-4e93-bc65-123ea001a636", "type": "taskTemplate"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 47, 372385947, '7f6bba71-f846-4651-bc55-8b2008477aec', '28fe121b-4a5d-4eea-aa77-b0f07650ad4b', '[{"id": "1d76e30e-b1a4-4e93-bc65-123ea001a636", "type": "taskTemplate"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 48, 1307781504, '7f6bba71-f846-4651-bc55-8b2008477aec', '27b81c8e-6737-4e58-b555-5f286c47a662', '[{"id": "47b064ad-586c-4289-a472-3070cac02119", "type": "taskInstance"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 49, 678600836, '7f6bba71-f846-4651-bc55-8b2008477aec', '209ab262-4f24-4c19-ae1d-ca15ba9928e9', '[{"id": "47b064ad-586c-4289-a472-3070cac02119", "type": "taskInstance"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 59, 880372542, '7f6bba71-f846-4651-bc55-8b2008477aec', '28e950ea-250a-4e1a-bfe7-9c85daef97fe', '[{"id": "bcd64f6e-1f3b-4bc0-8210-28523ae33f47", "type": "shift"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 60, 1809278994, '7f6bba71-f846-4651-bc55-8b2008477aec', '82e9a82c-dd19-44ba-aa6e-a02bae0bfdf8', '[{"id": "bcd64f6e-1f3b-4bc0-8210-28523ae33f47", "type": "shift"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 73, 259916477, '7f6bba71-f846-4651-bc55-8b2008477aec', '500d0fce-42f5-4f0b-bf81-6a55efb43bab', '[{"id": "e3bcc710-b818-4557-8c46-6dce576d3edf", "type": "member"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 77, 1272186964, NULL, NULL, '[{"id": "feb1292d-c414-4615-b240-c3e7abd843f6", "type": "caregiver"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 50, 447860480, '7f6bba71-f846-4651-bc55-8b2008477aec', '832e050d-5d3e-4fff-b251-66dc7ded80be', '[{"id": "47b064ad-586c-4289-a472-3070cac02119", "type": "taskInstance"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 51, 231788883, '7f6bba71-f846-4651-bc55-8b2008477aec', 'ab114621-120a-4118-ada3-611a230b7d66', '[{"id": "47b064ad-586c-4289-a472-3070cac02119", "type": "taskInstance"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 52, 1060912388, '7f6bba71-f846-4651-bc55-8b2008477aec', '643be321-194a-4a7d-b792-e76c143001d4', '[{"id": "feb1292d-c414-4615-b240-c3e7abd843f6", "type": "caregiver"}, {"id": "feb1292d-c414-4615-b240-c3e7abd843f6", "type": "caregiverProfile"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 53, 69744530, '7f6bba71-f846-4651-bc55-8b2008477aec', 'c2c809dd-6899-4e5e-8b25-6bf0c819a453', '[{"id": "feb1292d-c414-4615-b240-c3e7abd843f6", "type": "caregiver"}, {"id": "feb1292d-c414-4615-b240-c3e7abd843f6", "type": "caregiverProfile"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 54, 204253876, '7f6bba71-f846-4651-bc55-8b2008477aec', '046addfc-428c-42c2-8c61-2eea113cbe52', '[{"id": "89fdd9c0-7a65-4f34-852a-5f7955fe325e", "type": "caregiver"}, {"id": "89fdd9c0-7a65-4f34-852a-5f7955fe325e", "type": "caregiverProfile"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 55, 665185614, '7f6bba71-f846-4651-bc55-8b2008477aec', 'eb24fcde-1a9d-40c5-aad2-0448428fe941', '[{"id": "89fdd9c0-7a65-4f34-852a-5f7955fe325e", "type": "caregiver"}, {"id": "89fdd9c0-7a65-4f34-852a-5f7955fe325e", "type": "caregiverProfile"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 56, 302915890, '7f6bba71-f846-4651-bc55-8b2008477aec', 'a7a96252-f765-4da3-91b9-7689c532dd33', '[{"id": "bcd64f6e-1f3b-4bc0-8210-28523ae33f47", "type": "shift"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 57, 1952513834, '7f6bba71-f846-4651-bc55-8b2008477aec', '7327f8cb-2622-4490-9f4c-f2735c84d797', '[{"id": "bcd64f6e-1f3b-4bc0-8210-28523ae33f47", "type": "shift"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 58, 527579963, '7f6bba71-f846-4651-bc55-8b2008477aec', '8131fe29-eb12-4558-914c-633ed0f8006c', '[{"id": "bcd64f6e-1f3b-4bc0-8210-28523ae33f47", "type": "shift"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 61, 1488206373, '7f6bba71-f846-4651-bc55-8b2008477aec', 'ffd2b59f-156f-44c3-8ae0-9c9b60d812d9', '[{"id": "241a4f1c-9077-44d5-bca7-8afc596963f6", "type": "shift"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 62, 2147285585, '7f6bba71-f846-4651-bc55-8b2008477aec', '71ecb962-d453-491e-b52b-7d412dc4f9de', '[{"id": "241a4f1c-9077-44d5-bca7-8afc596963f6", "type": "shift"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 63, 267778450, '7f6bba71-f846-4651-bc55-8b2008477aec', '74908fad-c5e6-4b02-afa1-9043deba9b57', '[{"id": "241a4f1c-9077-44d5-bca7-8afc596963f6", "type": "shift"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 64, 600136963, '7f6bba71-f846-4651-bc55-8b2008477aec', 'adaeb9e9-691b-46c3-8a71-e442079b8585', '[{"id": "5bdbc191-3434-42d2-a3cd-fc1c98a24133", "type": "expense"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 65, 1806278273, '7f6bba71-f846-4651-bc55-8b2008477aec', '1ad3adc2-2377-41fb-a5f1-af7fb93439ce', '[{"id": "5bdbc191-3434-42d2-a3cd-fc1c98a24133", "type": "expense"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 66, 44687612, '7f6bba71-f846-4651-bc55-8b2008477aec', '5980f522-6287-44e9-82c3-ccbff3229c3b', '[{"id": "5bdbc191-3434-42d2-a3cd-fc1c98a24133", "type": "expense"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 67, 897916314, '7f6bba71-f846-4651-bc55-8b2008477aec', 'f32eeb87-e171-4a28-ac16-be57b62c270e', '[{"id": "5bdbc191-3434-42d2-a3cd-fc1c98a24133", "type": "expense"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 68, 17048439, '7f6bba71-f846-4651-bc55-8b2008477aec', '44f05074-9af7-4899-a9ba-b557ced7f008', '[{"id": "0a07a8dc-2a82-4158-8ef0-ef2ffaea0229", "type": "payslip"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 69, 85943473, '7f6bba71-f846-4651-bc55-8b2008477aec', 'b3ff2cc6-94c0-4661-ab01-cda08d33bef6', '[{"id": "0a07a8dc-2a82-4158-8ef0-ef2ffaea0229", "type": "payslip"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 70, 1077628611, '7f6bba71-f846-4651-bc55-8b2008477aec', '82ae6f43-13fd-4449-a0e7-7740fb426755', '[{"id": "e82641ca-98b3-5fa3-b05a-9d60412c3d73", "type": "expense"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 71, 74534922, '7f6bba71-f846-4651-bc55-8b2008477aec', '725d11f3-7235-484f-8987-c25a4d5882d1', '[{"id": "67cb5e10-7488-4ac4-a8a7-5a8686203d1a", "type": "expense"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 72, 1112114809, '7f6bba71-f846-4651-bc55-8b2008477aec', '97a4a87e-fa18-44ec-b752-5441e4a40958', '[{"id": "67cb5e10-7488-4ac4-a8a7-5a8686203d1a", "type": "expense"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 74, 1263746418, 'ed851435-439c-4d84-8337-2e0ee805fbeb', '2208521e-6394-4fd3-a876-2627474371f7', '[{"id": "9cbfd8b3-51b5-4bcb-820a-a567f5c80167", "type": "expense"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 75, 1831763897, 'ed851435-439c-4d84-8337-2e0ee805fbeb', 'af128b98-f48c-444a-94b5-ec6107996e8d', '[{"id": "9cbfd8b3-51b5-4bcb-820a-a567f5c80167", "type": "expense"}]', NULL),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 76, 1127831531, NULL, NULL, '[{"id": "3c295e0f-d244-51b7-8fef-087aec3234c6", "type": "doseEvent"}]', NULL);
INSERT INTO public.dose_checks VALUES
	('7b5fcda5-fdcb-4024-9654-258c44842745', '2027-01-08 11:30:00+00');
INSERT INTO public.dose_events VALUES
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'doseEvent', '29dadb4f-9fa9-5b89-9494-5a68f07eaf9c', 35, '2027-01-07T10:30:00.000Z', false, '{"id": "29dadb4f-9fa9-5b89-9494-5a68f07eaf9c", "date": "2027-01-07", "name": "Ramipril", "note": null, "time": "12:30", "marks": [{"id": "ef14ed50-d953-4d90-9491-62dc5025e69d", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": "2027-01-07T10:00:00.000Z", "retractedBy": "7f6bba71-f846-4651-bc55-8b2008477aec"}, {"id": "24fbd318-3f5b-44b5-9e6f-4d683b44b3d9", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": "2027-01-07T10:00:00.000Z", "retractedBy": "7f6bba71-f846-4651-bc55-8b2008477aec"}, {"id": "efcf2b25-f50c-4831-a309-fd369f32f01a", "note": null, "state": "given", "actedAt": "2027-01-07T09:50:00.000Z", "actedBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": null, "retractedBy": null}], "state": "given", "actedAt": "2027-01-07T09:50:00.000Z", "actedBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "movedBy": null, "doseText": "5 mg", "isAlerted": false, "scheduledAt": "2027-01-07T10:30:00.000Z", "medicationId": "7454799f-dd6b-48ac-aae1-10b4a8a856d4"}'),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'doseEvent', '60ce6a3a-6150-4e84-adf0-4cb5ddad00a4', 39, '2027-01-07T10:00:00.000Z', false, '{"id": "60ce6a3a-6150-4e84-adf0-4cb5ddad00a4", "date": "2027-01-07", "name": "Paracetamol", "note": null, "time": null, "marks": [{"id": "ad1cc768-46e8-41a2-b276-23016f287c3d", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "doseText": "500 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": null, "retractedBy": null}], "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "movedBy": null, "doseText": "500 mg", "isAlerted": false, "scheduledAt": "2027-01-07T10:00:00.000Z", "medicationId": "bbc97c86-0572-45eb-a527-92ecca302d6f"}'),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'doseEvent', '3c295e0f-d244-51b7-8fef-087aec3234c6', 76, '2027-01-07T19:00:00.000Z', false, '{"id": "3c295e0f-d244-51b7-8fef-087aec3234c6", "date": "2027-01-07", "name": "Ramipril", "note": null, "time": "20:00", "marks": [], "state": "missed", "actedAt": null, "actedBy": null, "movedBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "doseText": "10 mg", "isAlerted": true, "scheduledAt": "2027-01-07T19:00:00.000Z", "medicationId": "7454799f-dd6b-48ac-aae1-10b4a8a856d4"}');
INSERT INTO public.events VALUES
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'event', '124a7406-b52b-5146-a5ca-dc93d4835c59', 25, '2027-01-15', false, '{"id": "124a7406-b52b-5146-a5ca-dc93d4835c59", "end": "2027-01-12T14:00:00.000Z", "type": "treatment", "notes": null, "start": "2027-01-12T13:00:00.000Z", "title": "Physiotherapy", "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "isAllDay": false, "lastDate": "2027-01-15", "location": null, "timezone": "Asia/Jerusalem", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "firstDate": "2027-01-12", "overrides": {}, "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "anchorDate": "2027-01-07", "assigneeId": null, "recurrence": {"interval": 1, "weekdays": null, "frequency": "daily", "untilDate": "2027-01-15", "monthlyMode": null, "occurrenceCount": null}, "reminderMin": 30, "continuation": null, "repeatEndDate": "2027-01-15"}'),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'event', '7a20f7d2-3160-4cfa-9d22-a049f5a0f445', 28, '2027-01-11', false, '{"id": "7a20f7d2-3160-4cfa-9d22-a049f5a0f445", "end": "2027-01-07T14:00:00.000Z", "type": "treatment", "notes": "Bring the walker", "start": "2027-01-07T13:00:00.000Z", "title": "Physiotherapy", "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "isAllDay": false, "lastDate": "2027-01-11", "location": null, "timezone": "Asia/Jerusalem", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "firstDate": "2027-01-07", "overrides": {"2027-01-08": {"updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "7f6bba71-f846-4651-bc55-8b2008477aec"}, "2027-01-09": {"location": "Room 4", "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "7f6bba71-f846-4651-bc55-8b2008477aec"}, "2027-01-10": {"updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "7f6bba71-f846-4651-bc55-8b2008477aec"}}, "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "anchorDate": "2027-01-07", "assigneeId": null, "recurrence": {"interval": 1, "weekdays": null, "frequency": "daily", "untilDate": "2027-01-11", "monthlyMode": null, "occurrenceCount": null}, "reminderMin": null, "continuation": {"id": "124a7406-b52b-5146-a5ca-dc93d4835c59", "date": "2027-01-12"}, "repeatEndDate": "2027-01-11"}');
INSERT INTO public.expenses VALUES
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'expense', '5bdbc191-3434-42d2-a3cd-fc1c98a24133', 67, '2027-01-07', false, '{"id": "5bdbc191-3434-42d2-a3cd-fc1c98a24133", "date": "2027-01-07", "note": "Pharmacy", "amount": 604.9, "payerId": null, "category": "medical", "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "editorIds": {"note": "7f6bba71-f846-4651-bc55-8b2008477aec"}, "payslipId": null, "receiptPath": null}'),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'expense', 'e82641ca-98b3-5fa3-b05a-9d60412c3d73', 70, '2027-01-07', false, '{"id": "e82641ca-98b3-5fa3-b05a-9d60412c3d73", "date": "2027-01-07", "note": null, "amount": 393.34, "payerId": "7f6bba71-f846-4651-bc55-8b2008477aec", "category": "caregiver", "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "editorIds": {}, "payslipId": "0a07a8dc-2a82-4158-8ef0-ef2ffaea0229", "receiptPath": null}'),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'expense', '67cb5e10-7488-4ac4-a8a7-5a8686203d1a', 72, '2027-01-07', false, '{"id": "67cb5e10-7488-4ac4-a8a7-5a8686203d1a", "date": "2027-01-07", "note": null, "amount": 100, "payerId": null, "category": "medical", "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "editorIds": {}, "payslipId": null, "receiptPath": "371de0ee-0f37-4ae2-a9aa-f341d67fda0e.jpg"}'),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'expense', '9cbfd8b3-51b5-4bcb-820a-a567f5c80167', 75, '2027-01-07', true, '{"id": "9cbfd8b3-51b5-4bcb-820a-a567f5c80167", "date": "2027-01-07", "note": null, "amount": 100, "payerId": null, "category": "medical", "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "ed851435-439c-4d84-8337-2e0ee805fbeb", "editorIds": {}, "payslipId": null, "receiptPath": null}');
INSERT INTO public.experts VALUES
	('9584e787-b0d9-4b3c-9aae-d76c8ad8cbfd', '{medical,nursing,legal,labor}');
INSERT INTO public.invites VALUES
	('KKA5ZRKG', '7b5fcda5-fdcb-4024-9654-258c44842745', 'family', '2027-01-14 10:00:00.13+00', 'ee19295e-0f43-46a1-970f-d5f6c52768bf'),
	('9SGEPHY4', '7b5fcda5-fdcb-4024-9654-258c44842745', 'caregiver', '2027-01-14 10:00:00.188+00', '848afb5b-eec2-4b52-bc53-6c3470e32153');
INSERT INTO public.kysely_migration VALUES
	('001-core', '2027-01-08T04:19:25.341Z'),
	('002-notifications', '2027-01-08T04:19:25.344Z'),
	('003-vitals', '2027-01-08T04:19:25.349Z'),
	('004-calendar', '2027-01-08T04:19:25.356Z'),
	('005-medications', '2027-01-08T04:19:25.364Z'),
	('006-tasks', '2027-01-08T04:19:25.370Z'),
	('007-notes', '2027-01-08T04:19:25.373Z'),
	('008-payroll', '2027-01-08T04:19:25.396Z'),
	('009-expenses', '2027-01-08T04:19:25.405Z'),
	('010-chat', '2027-01-08T04:19:25.414Z'),
	('011-members', '2027-01-08T04:19:25.416Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.medications VALUES
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'medication', '7454799f-dd6b-48ac-aae1-10b4a8a856d4', 37, NULL, false, '{"id": "7454799f-dd6b-48ac-aae1-10b4a8a856d4", "name": "Ramipril", "times": ["12:30", "20:00"], "active": true, "endDate": null, "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "doseText": "10 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "createdAt": "2027-01-07T10:00:00.000Z", "frequency": "daily", "revisions": [{"times": ["12:30", "20:00"], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "daily", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [], "previousLabels": [{"name": "Ramipril", "until": "2027-01-07T10:00:00.000Z", "doseText": "5 mg"}]}'),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'medication', 'bbc97c86-0572-45eb-a527-92ecca302d6f', 42, NULL, false, '{"id": "bbc97c86-0572-45eb-a527-92ecca302d6f", "name": "Paracetamol", "times": [], "active": false, "endDate": null, "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "doseText": "500 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "createdAt": "2027-01-07T10:00:00.000Z", "frequency": "asNeeded", "revisions": [{"times": [], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "asNeeded", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [{"id": "3ca85875-5004-4b2d-9f91-743c923591ed", "from": "2027-01-07T10:00:00.000Z", "until": null, "byUser": "7f6bba71-f846-4651-bc55-8b2008477aec", "status": "paused"}], "previousLabels": []}');
INSERT INTO public.members VALUES
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'member', '7f6bba71-f846-4651-bc55-8b2008477aec', 1, NULL, false, '{"id": "7f6bba71-f846-4651-bc55-8b2008477aec", "role": "admin", "userId": "7f6bba71-f846-4651-bc55-8b2008477aec", "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "joinedAt": "2027-01-07T10:00:00.100Z", "caregiverId": null, "displayName": "Dana Levi"}'),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'member', 'ed851435-439c-4d84-8337-2e0ee805fbeb', 2, NULL, false, '{"id": "ed851435-439c-4d84-8337-2e0ee805fbeb", "role": "family", "userId": "ed851435-439c-4d84-8337-2e0ee805fbeb", "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "joinedAt": "2027-01-07T10:00:00.170Z", "caregiverId": null, "displayName": "Yossi Levi"}'),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'member', '7d979f68-1fc3-4666-935c-0e42ec258e86', 3, NULL, false, '{"id": "7d979f68-1fc3-4666-935c-0e42ec258e86", "role": "caregiver", "userId": "7d979f68-1fc3-4666-935c-0e42ec258e86", "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "joinedAt": "2027-01-07T10:00:00.221Z", "caregiverId": null, "displayName": "Maria Santos"}'),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'member', 'e3bcc710-b818-4557-8c46-6dce576d3edf', 73, NULL, true, '{"id": "e3bcc710-b818-4557-8c46-6dce576d3edf", "role": "professional", "userId": "e3bcc710-b818-4557-8c46-6dce576d3edf", "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "joinedAt": "2027-01-07T10:00:00.272Z", "caregiverId": null, "displayName": ""}');
INSERT INTO public.notes VALUES
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'note', '687b5c7c-671a-4b9e-ba5c-39c9a3048340', 17, '2027-01-07T10:00:00.000Z', false, '{"id": "687b5c7c-671a-4b9e-ba5c-39c9a3048340", "kind": "handover", "text": "שלום مرحبا Привет 🌿 it''s \"quoted\"", "byRole": "admin", "byUser": "7f6bba71-f846-4651-bc55-8b2008477aec", "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "editedAt": "2027-01-07T10:00:00.000Z", "editedBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "writtenAt": "2027-01-07T10:00:00.000Z"}');
INSERT INTO public.notifications VALUES
	('95a9b0f1-ede8-40b1-bd81-ba044b3b7f41', '7f6bba71-f846-4651-bc55-8b2008477aec', '7b5fcda5-fdcb-4024-9654-258c44842745', 'memberJoined', 'member-joined:ed851435-439c-4d84-8337-2e0ee805fbeb:2027-01-07T10:00:00.170Z', 'ed851435-439c-4d84-8337-2e0ee805fbeb', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:00.17+00', NULL),
	('b7b77b35-4679-48e8-8b69-abc3b47c23fd', '7f6bba71-f846-4651-bc55-8b2008477aec', '7b5fcda5-fdcb-4024-9654-258c44842745', 'memberJoined', 'member-joined:7d979f68-1fc3-4666-935c-0e42ec258e86:2027-01-07T10:00:00.221Z', '7d979f68-1fc3-4666-935c-0e42ec258e86', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:00.221+00', NULL),
	('9274fdc1-70e8-4a0c-97a9-48697ac35ea3', '7f6bba71-f846-4651-bc55-8b2008477aec', '7b5fcda5-fdcb-4024-9654-258c44842745', 'memberJoined', 'member-joined:e3bcc710-b818-4557-8c46-6dce576d3edf:2027-01-07T10:00:00.272Z', 'e3bcc710-b818-4557-8c46-6dce576d3edf', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:00.272+00', NULL),
	('ca4e7482-389a-4cee-a27a-8e7fa62e0e1a', '7d979f68-1fc3-4666-935c-0e42ec258e86', '7b5fcda5-fdcb-4024-9654-258c44842745', 'note', 'note:687b5c7c-671a-4b9e-ba5c-39c9a3048340', '7f6bba71-f846-4651-bc55-8b2008477aec', '{admin,family,caregiver,professional}', '/notes/687b5c7c-671a-4b9e-ba5c-39c9a3048340', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('8db480a6-dbb4-4ac2-a160-2a1b625b85af', 'ed851435-439c-4d84-8337-2e0ee805fbeb', '7b5fcda5-fdcb-4024-9654-258c44842745', 'note', 'note:687b5c7c-671a-4b9e-ba5c-39c9a3048340', '7f6bba71-f846-4651-bc55-8b2008477aec', '{admin,family,caregiver,professional}', '/notes/687b5c7c-671a-4b9e-ba5c-39c9a3048340', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('a90151f0-fa83-46bc-bfc4-89dc2dfcca11', 'e3bcc710-b818-4557-8c46-6dce576d3edf', '7b5fcda5-fdcb-4024-9654-258c44842745', 'note', 'note:687b5c7c-671a-4b9e-ba5c-39c9a3048340', '7f6bba71-f846-4651-bc55-8b2008477aec', '{admin,family,caregiver,professional}', '/notes/687b5c7c-671a-4b9e-ba5c-39c9a3048340', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('7ebe1cf4-3926-478d-a91f-7c0b626e0cce', '7d979f68-1fc3-4666-935c-0e42ec258e86', '7b5fcda5-fdcb-4024-9654-258c44842745', 'medicationChanged', 'medication.changed:2fb533bd-d47f-4154-84c3-ab40f0c15ea6', '7f6bba71-f846-4651-bc55-8b2008477aec', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('a127efb5-e77f-4318-a5e6-d32684c1eab8', 'ed851435-439c-4d84-8337-2e0ee805fbeb', '7b5fcda5-fdcb-4024-9654-258c44842745', 'medicationChanged', 'medication.changed:2fb533bd-d47f-4154-84c3-ab40f0c15ea6', '7f6bba71-f846-4651-bc55-8b2008477aec', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('bce4babf-d86e-4fb7-ae19-a49504dbc4cd', 'ed851435-439c-4d84-8337-2e0ee805fbeb', '7b5fcda5-fdcb-4024-9654-258c44842745', 'doseMarked', 'dose.marked:2027-01-07T10:30:00.000Z:given:0:0', '7f6bba71-f846-4651-bc55-8b2008477aec', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "سُجِّل إعطاء جرعة الساعة 12:30.", "title": "أُعطيت جرعة"}, "en": {"body": "A dose for 12:30 was recorded as given.", "title": "Dose given"}, "he": {"body": "נרשם שניתנה מנה של 12:30.", "title": "מנה ניתנה"}, "ru": {"body": "Дано лекарство, назначенное на 12:30.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('583196cb-00e0-4f47-8fba-fc5093ed5112', 'ed851435-439c-4d84-8337-2e0ee805fbeb', '7b5fcda5-fdcb-4024-9654-258c44842745', 'doseUndone', 'dose.retracted:cf2eaafa-7eeb-4cf6-ba6d-81d5c8a08306', '7f6bba71-f846-4651-bc55-8b2008477aec', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "أُلغي تسجيل إعطاء جرعة الساعة 12:30. يُرجى السؤال قبل إعطائها.", "title": "أُلغي تسجيل"}, "en": {"body": "A dose for 12:30 is no longer recorded as given. Ask before giving it.", "title": "A mark was undone"}, "he": {"body": "בוטל הסימון ״ניתנה״ למנה של 12:30. יש לברר לפני שנותנים.", "title": "סימון בוטל"}, "ru": {"body": "С приёма в 12:30 снята отметка «Дано». Уточните, прежде чем давать лекарство.", "title": "Отметка снята"}}', '2027-01-07 10:00:00+00', NULL),
	('82db73ba-bc99-4ad1-9e1f-32ff1303f529', 'ed851435-439c-4d84-8337-2e0ee805fbeb', '7b5fcda5-fdcb-4024-9654-258c44842745', 'doseMarked', 'dose.marked:2027-01-07T10:30:00.000Z:given:0:1', '7f6bba71-f846-4651-bc55-8b2008477aec', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "سُجِّل إعطاء جرعة الساعة 12:30.", "title": "أُعطيت جرعة"}, "en": {"body": "A dose for 12:30 was recorded as given.", "title": "Dose given"}, "he": {"body": "נרשם שניתנה מנה של 12:30.", "title": "מנה ניתנה"}, "ru": {"body": "Дано лекарство, назначенное на 12:30.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('bee6ff0e-c2b7-4d5e-bcde-56c6da56494a', '7d979f68-1fc3-4666-935c-0e42ec258e86', '7b5fcda5-fdcb-4024-9654-258c44842745', 'medicationChanged', 'medication.changed:c34bbad2-962b-4fab-8325-ddbd6d7bee39', '7f6bba71-f846-4651-bc55-8b2008477aec', '{admin,family,caregiver}', '/medications/7454799f-dd6b-48ac-aae1-10b4a8a856d4', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "عُدّل دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication changed"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "שינוי בתרופה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Назначение изменено"}}', '2027-01-07 10:00:00+00', NULL),
	('57bfd5e1-9979-4535-b806-a9a814fe6bd2', 'ed851435-439c-4d84-8337-2e0ee805fbeb', '7b5fcda5-fdcb-4024-9654-258c44842745', 'medicationChanged', 'medication.changed:c34bbad2-962b-4fab-8325-ddbd6d7bee39', '7f6bba71-f846-4651-bc55-8b2008477aec', '{admin,family,caregiver}', '/medications/7454799f-dd6b-48ac-aae1-10b4a8a856d4', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "عُدّل دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication changed"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "שינוי בתרופה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Назначение изменено"}}', '2027-01-07 10:00:00+00', NULL),
	('2341a4de-37c6-46ed-aace-fb4d59505606', '7f6bba71-f846-4651-bc55-8b2008477aec', NULL, 'chatReply', 'chatReply/2a70d9b4-6558-4ab5-81f4-943d40e8642c/3823f74c-00ac-462c-a5fa-6baddca5d960', NULL, NULL, '/chat/2a70d9b4-6558-4ab5-81f4-943d40e8642c', '{"ar": {"body": "الردّ بانتظارك في محادثة الاستشارة.", "title": "وصل ردّ على سؤالك"}, "en": {"body": "Open the conversation to read the answer.", "title": "The expert replied"}, "he": {"body": "התשובה מחכה בשיחת הייעוץ.", "title": "התקבלה תשובה לשאלה שלך"}, "ru": {"body": "Откройте консультацию, чтобы прочитать ответ.", "title": "Ответ эксперта"}}', '2027-01-07 10:00:00+00', NULL),
	('1b250074-a4e2-4dfc-a5e7-748287788da2', '7d979f68-1fc3-4666-935c-0e42ec258e86', '7b5fcda5-fdcb-4024-9654-258c44842745', 'medicationChanged', 'medication.changed:ba1caffd-6b5e-46e3-b004-5b3d7516a588', '7f6bba71-f846-4651-bc55-8b2008477aec', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('a54f5589-ab96-4771-b36a-bd85f0af860e', 'ed851435-439c-4d84-8337-2e0ee805fbeb', '7b5fcda5-fdcb-4024-9654-258c44842745', 'medicationChanged', 'medication.changed:ba1caffd-6b5e-46e3-b004-5b3d7516a588', '7f6bba71-f846-4651-bc55-8b2008477aec', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('965d9bed-4d89-4f24-9eca-4024a3d26c63', 'ed851435-439c-4d84-8337-2e0ee805fbeb', '7b5fcda5-fdcb-4024-9654-258c44842745', 'doseMarked', 'dose.marked:60ce6a3a-6150-4e84-adf0-4cb5ddad00a4', '7f6bba71-f846-4651-bc55-8b2008477aec', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "أُعطيت جرعة عند الحاجة الساعة 12:00.", "title": "أُعطيت جرعة"}, "en": {"body": "An as-needed dose was given at 12:00.", "title": "Dose given"}, "he": {"body": "מנה לפי הצורך ניתנה ב־12:00.", "title": "מנה ניתנה"}, "ru": {"body": "Лекарство по необходимости дано в 12:00.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('ec4097f0-c82b-4d84-a2b5-1edfcd7a7422', '7d979f68-1fc3-4666-935c-0e42ec258e86', '7b5fcda5-fdcb-4024-9654-258c44842745', 'medicationChanged', 'medication.changed:3ca85875-5004-4b2d-9f91-743c923591ed', '7f6bba71-f846-4651-bc55-8b2008477aec', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "أُوقف علاج مؤقتًا"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication paused"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "טיפול תרופתי הושהה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Приём поставлен на паузу"}}', '2027-01-07 10:00:00+00', NULL),
	('e35ab07a-40b6-402c-b766-722586ffaadb', 'ed851435-439c-4d84-8337-2e0ee805fbeb', '7b5fcda5-fdcb-4024-9654-258c44842745', 'medicationChanged', 'medication.changed:3ca85875-5004-4b2d-9f91-743c923591ed', '7f6bba71-f846-4651-bc55-8b2008477aec', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "أُوقف علاج مؤقتًا"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication paused"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "טיפול תרופתי הושהה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Приём поставлен на паузу"}}', '2027-01-07 10:00:00+00', NULL),
	('c29568f7-32b6-4c95-b9b2-a2e1cedb8149', '7d979f68-1fc3-4666-935c-0e42ec258e86', '7b5fcda5-fdcb-4024-9654-258c44842745', 'medicationChanged', 'medication.changed:22af98cd-12db-4967-869d-6c9d59e3754f', '7f6bba71-f846-4651-bc55-8b2008477aec', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "حُذف دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication deleted"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תרופה נמחקה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Лекарство удалено"}}', '2027-01-07 10:00:00+00', NULL),
	('b10d52bc-03d9-4d92-a6a4-20b680ae83e5', 'ed851435-439c-4d84-8337-2e0ee805fbeb', '7b5fcda5-fdcb-4024-9654-258c44842745', 'medicationChanged', 'medication.changed:22af98cd-12db-4967-869d-6c9d59e3754f', '7f6bba71-f846-4651-bc55-8b2008477aec', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "حُذف دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication deleted"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תרופה נמחקה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Лекарство удалено"}}', '2027-01-07 10:00:00+00', NULL),
	('114b78ed-40af-4bc5-b544-e74cf95788c7', '7d979f68-1fc3-4666-935c-0e42ec258e86', '7b5fcda5-fdcb-4024-9654-258c44842745', 'medicationChanged', 'medication.changed:a8416360-6e71-4f65-8989-25c16fcd0340', '7f6bba71-f846-4651-bc55-8b2008477aec', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('caf95440-0696-441c-b940-63db24f4f31a', 'ed851435-439c-4d84-8337-2e0ee805fbeb', '7b5fcda5-fdcb-4024-9654-258c44842745', 'medicationChanged', 'medication.changed:a8416360-6e71-4f65-8989-25c16fcd0340', '7f6bba71-f846-4651-bc55-8b2008477aec', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('2bfdcb80-9b03-41d9-a1a3-5ebc7e1e9cbc', '9584e787-b0d9-4b3c-9aae-d76c8ad8cbfd', NULL, 'chatReply', 'chatReply/2a70d9b4-6558-4ab5-81f4-943d40e8642c/111874ed-7813-4667-af9e-64e60948a0a0', NULL, NULL, '/console/2a70d9b4-6558-4ab5-81f4-943d40e8642c', '{"ar": {"body": "هناك سؤال بانتظار الرد.", "title": "رسالة جديدة"}, "en": {"body": "Open the console to answer.", "title": "New message"}, "he": {"body": "שאלה ממתינה למענה.", "title": "הודעה חדשה"}, "ru": {"body": "Вопрос ждёт ответа.", "title": "Новое сообщение"}}', '2027-01-07 10:00:00+00', NULL),
	('b3d51a73-9834-4324-adc3-820c76be6b61', '7f6bba71-f846-4651-bc55-8b2008477aec', '7b5fcda5-fdcb-4024-9654-258c44842745', 'missedDose', 'dose.missed:367548d0-4325-5d1e-a9c8-a5f72ed64b01', NULL, '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "لم تُسجَّل جرعة الساعة 21:00 (7 كانون الثاني). يُرجى السؤال قبل إعطائها.", "title": "جرعة فائتة"}, "en": {"body": "A dose due at 21:00 (7 January) was not recorded. Ask before giving it.", "title": "Missed dose"}, "he": {"body": "מנה של 21:00 (7 בינואר) לא נרשמה. יש לברר לפני שנותנים.", "title": "מנה הוחמצה"}, "ru": {"body": "Приём в 21:00 (7 января) не отмечен. Уточните, прежде чем давать лекарство.", "title": "Приём не отмечен"}}', '2027-01-08 10:00:00+00', NULL),
	('d8c75a7b-3f64-404a-801f-1219f444c4e2', 'ed851435-439c-4d84-8337-2e0ee805fbeb', '7b5fcda5-fdcb-4024-9654-258c44842745', 'missedDose', 'dose.missed:367548d0-4325-5d1e-a9c8-a5f72ed64b01', NULL, '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "لم تُسجَّل جرعة الساعة 21:00 (7 كانون الثاني). يُرجى السؤال قبل إعطائها.", "title": "جرعة فائتة"}, "en": {"body": "A dose due at 21:00 (7 January) was not recorded. Ask before giving it.", "title": "Missed dose"}, "he": {"body": "מנה של 21:00 (7 בינואר) לא נרשמה. יש לברר לפני שנותנים.", "title": "מנה הוחמצה"}, "ru": {"body": "Приём в 21:00 (7 января) не отмечен. Уточните, прежде чем давать лекарство.", "title": "Приём не отмечен"}}', '2027-01-08 10:00:00+00', NULL),
	('8748b4f6-f22c-4348-92f7-e0c37a16a814', '7f6bba71-f846-4651-bc55-8b2008477aec', '7b5fcda5-fdcb-4024-9654-258c44842745', 'documentExpiry', 'document-expiry:feb1292d-c414-4615-b240-c3e7abd843f6:visa:2027-02-06:60', NULL, '{admin}', '/caregivers/feb1292d-c414-4615-b240-c3e7abd843f6', '{"ar": {"body": "يمكن معرفة ما يلزم تجديده في مارفا.", "title": "وثيقة لمقدّم/ة الرعاية تنتهي صلاحيتها قريبًا"}, "en": {"body": "Open Marva to see which one to renew.", "title": "A caregiver’s document expires soon"}, "he": {"body": "במרווה אפשר לראות מה צריך לחדש.", "title": "מסמך של המטפל/ת עומד לפוג"}, "ru": {"body": "Откройте Марву и посмотрите, что продлить.", "title": "Скоро истекает срок документа сиделки"}}', '2027-01-08 10:00:00+00', NULL);
INSERT INTO public.payslips VALUES
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'payslip', '0a07a8dc-2a82-4158-8ef0-ef2ffaea0229', 69, NULL, false, '{"id": "0a07a8dc-2a82-4158-8ef0-ef2ffaea0229", "net": 330.85, "gross": 367.61, "hours": {"holiday": 0, "regular": 10.5, "restDay": 0}, "lines": [{"kind": "regular", "rate": 35.01, "unit": "minute", "amount": 367.61, "quantity": 630}], "month": "2027-01", "state": "final", "terms": {"payType": "hourly", "baseRate": 35.01, "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "employeeDeductPct": 10}, "basePay": null, "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "setAside": 0, "workTime": {"minutes": {"holiday": 0, "regular": 630, "restDay": 0}, "leaveDays": 0, "premiumDays": null}, "amountDue": 280.85, "createdAt": "2027-01-07T10:00:00.000Z", "editorIds": {"5974a4f4-2c56-5b67-8954-01eb13276d18": "7f6bba71-f846-4651-bc55-8b2008477aec"}, "totalCost": 393.34, "employerSs": 25.73, "adjustments": [{"id": "5974a4f4-2c56-5b67-8954-01eb13276d18", "kind": "advance", "label": "Advance", "amount": 50}], "caregiverId": "feb1292d-c414-4615-b240-c3e7abd843f6", "finalizedAt": "2027-01-07T10:00:00.000Z", "finalizedBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "patientName": "Rivka Levi", "leaveBalance": 13, "supersedesId": null, "caregiverName": "Maria Santos", "employeeDeduct": 36.76}');
INSERT INTO public.purchases VALUES
	('9513f6ed-d8b8-418f-9c8e-960dba1a8322', 'expert_conversation', '7f6bba71-f846-4651-bc55-8b2008477aec', '2027-01-07 10:00:00+00');
INSERT INTO public.rate_limits VALUES
	('create-circle:7f6bba71-f846-4651-bc55-8b2008477aec', 1, 1799385565524),
	('join-by-user:ed851435-439c-4d84-8337-2e0ee805fbeb', 0, 1799382865593),
	('join-by-user:7d979f68-1fc3-4666-935c-0e42ec258e86', 0, 1799382865647),
	('join-by-address:127.0.0.1', 0, 1799382865593),
	('join-by-user:e3bcc710-b818-4557-8c46-6dce576d3edf', 0, 1799382865697),
	('receipt-upload:7f6bba71-f846-4651-bc55-8b2008477aec', 1, 1799382566653),
	('sign-in:127.0.0.1', 0, 1799382025487);
INSERT INTO public.receipt_files VALUES
	('371de0ee-0f37-4ae2-a9aa-f341d67fda0e.jpg', '7b5fcda5-fdcb-4024-9654-258c44842745', '67cb5e10-7488-4ac4-a8a7-5a8686203d1a', NULL);
INSERT INTO public.sessions VALUES
	('58d06519-4cd2-4572-9d97-65d9022c6be0', '7f6bba71-f846-4651-bc55-8b2008477aec', '2027-02-06 10:00:00.077+00'),
	('300540a6-3fc2-43e5-8ece-cfea9774d437', 'ed851435-439c-4d84-8337-2e0ee805fbeb', '2027-02-06 10:00:00.155+00'),
	('6a8b1dd5-a4f5-40e5-a1df-bb374e9aa5c6', '7d979f68-1fc3-4666-935c-0e42ec258e86', '2027-02-06 10:00:00.213+00'),
	('2430677c-0a93-40cf-8860-b5106ccd2720', 'e3bcc710-b818-4557-8c46-6dce576d3edf', '2027-02-06 10:00:00.254+00'),
	('350133e4-a8b8-4157-a2ed-57cf46ad13cd', '9584e787-b0d9-4b3c-9aae-d76c8ad8cbfd', '2027-02-06 10:00:00+00');
INSERT INTO public.shifts VALUES
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'shift', 'bcd64f6e-1f3b-4bc0-8210-28523ae33f47', 60, '2027-01-06T23:00:00.000Z', false, '{"id": "bcd64f6e-1f3b-4bc0-8210-28523ae33f47", "end": "2027-01-07T06:30:00.000Z", "kind": "regular", "note": null, "start": "2027-01-06T23:00:00.000Z", "state": "approved", "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "loggedAt": "2027-01-07T10:00:00.000Z", "loggedBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "revision": 1, "editorIds": {}, "leaveDates": [], "reviewedAt": "2027-01-07T10:00:00.000Z", "reviewedBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "caregiverId": "feb1292d-c414-4615-b240-c3e7abd843f6"}'),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'shift', '241a4f1c-9077-44d5-bca7-8afc596963f6', 63, '2027-01-07T07:00:00.000Z', false, '{"id": "241a4f1c-9077-44d5-bca7-8afc596963f6", "end": "2027-01-07T10:00:00.000Z", "kind": "regular", "note": null, "start": "2027-01-07T07:00:00.000Z", "state": "approved", "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "loggedAt": "2027-01-07T10:00:00.000Z", "loggedBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "revision": 2, "editorIds": {"end": "7f6bba71-f846-4651-bc55-8b2008477aec"}, "leaveDates": [], "reviewedAt": "2027-01-07T10:00:00.000Z", "reviewedBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "caregiverId": "feb1292d-c414-4615-b240-c3e7abd843f6"}');
INSERT INTO public.task_instances VALUES
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'taskInstance', '19ad5314-ae77-53f3-aedf-96e2555904ac', 44, '2027-01-07', false, '{"id": "19ad5314-ae77-53f3-aedf-96e2555904ac", "date": "2027-01-07", "note": null, "time": null, "state": "done", "title": "Walk", "doneAt": "2027-01-07T10:00:00.000Z", "doneBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "createdBy": null, "assigneeId": null, "templateId": "1d76e30e-b1a4-4e93-bc65-123ea001a636"}'),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'taskInstance', '47b064ad-586c-4289-a472-3070cac02119', 51, '2027-01-07', false, '{"id": "47b064ad-586c-4289-a472-3070cac02119", "date": "2027-01-07", "note": null, "time": null, "state": "open", "title": "Buy gloves", "doneAt": null, "doneBy": null, "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "createdBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "assigneeId": "7f6bba71-f846-4651-bc55-8b2008477aec", "templateId": null}');
INSERT INTO public.task_templates VALUES
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'taskTemplate', '1d76e30e-b1a4-4e93-bc65-123ea001a636', 47, NULL, false, '{"id": "1d76e30e-b1a4-4e93-bc65-123ea001a636", "time": "17:00", "title": "Walk", "active": true, "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "assigneeId": null, "repeatDays": [0, 1, 2, 3, 4, 5, 6], "effectiveFrom": "2027-01-08", "previousRevisions": [{"time": null, "title": "Walk", "active": true, "assigneeId": null, "repeatDays": [0, 1, 2, 3, 4, 5, 6], "effectiveFrom": "2027-01-07"}]}');
INSERT INTO public.users VALUES
	('7f6bba71-f846-4651-bc55-8b2008477aec', 'google:405f89cb-2e3b-4960-a581-ca69f7857cc7', 'Dana Levi', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.057+00'),
	('ed851435-439c-4d84-8337-2e0ee805fbeb', 'google:8c73ca2f-27e1-435f-93e0-c79e6314265e', 'Yossi Levi', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.145+00'),
	('7d979f68-1fc3-4666-935c-0e42ec258e86', 'google:5649425e-a0b4-43c8-9680-dc660fae1b4e', 'Maria Santos', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.207+00'),
	('e3bcc710-b818-4557-8c46-6dce576d3edf', 'google:db14acba-9ed4-43d8-b3d2-812929b2f978', 'Samira Haddad', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.249+00'),
	('9584e787-b0d9-4b3c-9aae-d76c8ad8cbfd', 'google:016136de-a367-4215-b8b9-39884d52372b', 'Yael Mor', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00+00');
INSERT INTO public.vital_readings VALUES
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'vital', 'f72755ef-909e-5ae6-8cde-2d45b7b55304', 10, '2027-01-07T10:00:00.000Z', false, '{"id": "f72755ef-909e-5ae6-8cde-2d45b7b55304", "note": null, "type": "pulse", "unit": "bpm", "byUser": "7f6bba71-f846-4651-bc55-8b2008477aec", "value1": 71, "value2": null, "takenAt": "2027-01-07T10:00:00.000Z", "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "correctedAt": null, "correctedBy": null, "mealContext": null}'),
	('7b5fcda5-fdcb-4024-9654-258c44842745', 'vital', 'dac85b35-201e-4192-a0b8-aa223f15830b', 13, '2027-01-07T10:00:00.000Z', false, '{"id": "dac85b35-201e-4192-a0b8-aa223f15830b", "note": null, "type": "bp", "unit": "mmHg", "byUser": "7f6bba71-f846-4651-bc55-8b2008477aec", "value1": 131, "value2": 84, "takenAt": "2027-01-07T10:00:00.000Z", "circleId": "7b5fcda5-fdcb-4024-9654-258c44842745", "correctedAt": "2027-01-07T10:00:00.000Z", "correctedBy": "7f6bba71-f846-4651-bc55-8b2008477aec", "mealContext": null}');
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
