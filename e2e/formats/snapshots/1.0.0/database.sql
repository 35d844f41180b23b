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
	('K7wFWebbYIjjbVYSenZvJ8NvKiDLlYOShG6y7vKqqrQ', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', '1ff253ed-4ac3-4562-b569-654adc749038');
INSERT INTO public.calendar_settings VALUES
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'calendarSettings', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 30, NULL, false, '{"id": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "holidayTraditions": []}');
INSERT INTO public.caregiver_profiles VALUES
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'caregiverProfile', 'bb1f9fda-b08a-4dbc-9c4b-225a783ab9c4', 53, NULL, false, '{"id": "bb1f9fda-b08a-4dbc-9c4b-225a783ab9c4", "name": "Maria Santos", "active": true, "endDate": null, "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "startDate": "2026-01-01", "restWeekday": 6, "priorLeaveDays": null, "leaveDaysPerYear": null}'),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'caregiverProfile', '53d28fc1-6dc8-4cbc-b5b9-17ef2a0d9d97', 55, NULL, true, '{"id": "53d28fc1-6dc8-4cbc-b5b9-17ef2a0d9d97", "name": "Maria Santos", "active": true, "endDate": null, "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "startDate": "2026-01-01", "restWeekday": 6, "priorLeaveDays": null, "leaveDaysPerYear": null}');
INSERT INTO public.caregivers VALUES
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'caregiver', '53d28fc1-6dc8-4cbc-b5b9-17ef2a0d9d97', 55, NULL, true, '{"id": "53d28fc1-6dc8-4cbc-b5b9-17ef2a0d9d97", "name": "Maria Santos", "active": true, "origin": "foreign", "userId": null, "endDate": null, "payType": "hourly", "baseRate": 40, "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "createdAt": "2027-01-07T10:00:00.000Z", "editorIds": {}, "startDate": "2026-01-01", "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "payslipLocale": null, "priorLeaveDays": null, "visaExpiryDate": null, "documentCheckAt": null, "holidaysPerYear": null, "leaveDaysPerYear": 12, "permitExpiryDate": null, "employeeDeductPct": 10, "insuranceExpiryDate": null}'),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'caregiver', 'bb1f9fda-b08a-4dbc-9c4b-225a783ab9c4', 77, NULL, false, '{"id": "bb1f9fda-b08a-4dbc-9c4b-225a783ab9c4", "name": "Maria Santos", "active": true, "origin": "foreign", "userId": null, "endDate": null, "payType": "hourly", "baseRate": 35.01, "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "createdAt": "2027-01-07T10:00:00.000Z", "editorIds": {"baseRate": "1ff253ed-4ac3-4562-b569-654adc749038", "visaExpiryDate": "1ff253ed-4ac3-4562-b569-654adc749038"}, "startDate": "2026-01-01", "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "payslipLocale": null, "priorLeaveDays": null, "visaExpiryDate": "2027-02-06", "documentCheckAt": "2027-01-23T06:00:00.000Z", "holidaysPerYear": null, "leaveDaysPerYear": 12, "permitExpiryDate": null, "employeeDeductPct": 10, "insuranceExpiryDate": null}');
INSERT INTO public.chat_credits VALUES
	('1ff253ed-4ac3-4562-b569-654adc749038', 0, '385b080d-0093-4d94-bc77-edac31d1fbda');
INSERT INTO public.chat_messages VALUES
	('6face090-68ed-4b0f-91db-e74db653b838', 1, '39d12c3d-b57f-4566-9b32-15518fec682f', 'asker', NULL, 'שאלה', '{"profile": {"birthYear": 1941}}', '2027-01-07 10:00:00+00'),
	('6face090-68ed-4b0f-91db-e74db653b838', 2, '48effc1b-bb90-4b92-be98-6df34da0bb00', 'expert', '8327c097-2e51-471e-8d75-e18a69b2eadf', 'Ответ', NULL, '2027-01-07 10:00:00+00');
INSERT INTO public.chat_sessions VALUES
	('6face090-68ed-4b0f-91db-e74db653b838', '1ff253ed-4ac3-4562-b569-654adc749038', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', '8327c097-2e51-471e-8d75-e18a69b2eadf', 'labor', '2027-01-07 10:00:00+00', NULL, true, 2, 0, 0);
INSERT INTO public.circle_profiles VALUES
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'circle', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 9, NULL, false, '{"id": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "contacts": [{"id": "919e0b2f-e5c8-47b6-bf3c-e04901dc4a8f", "name": "Clinic", "phone": "04-000-0117", "relation": null}], "timezone": "Asia/Jerusalem", "allergies": "Penicillin, noted on 2027-01-07", "birthYear": null, "createdBy": "1ff253ed-4ac3-4562-b569-654adc749038", "conditions": "", "statusNote": "שלום مرحبا Привет 🌿 it''s \"quoted\"", "patientName": "Rivka Levi", "statusNoteAt": "2027-01-07T10:00:00.000Z", "statusNoteBy": "1ff253ed-4ac3-4562-b569-654adc749038"}');
INSERT INTO public.circles VALUES
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 77);
INSERT INTO public.commits VALUES
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 1, 798213697, NULL, NULL, '[{"id": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "type": "circle"}, {"id": "1ff253ed-4ac3-4562-b569-654adc749038", "type": "member"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 2, 731634753, NULL, NULL, '[{"id": "5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b", "type": "member"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 3, 969156509, NULL, NULL, '[{"id": "26d400e9-8ab9-4c13-a421-15b6adb87e65", "type": "member"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 4, 25596723, NULL, NULL, '[{"id": "ff66b30d-4dd0-4d84-9bed-0fc9ded1b992", "type": "member"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 5, 929952620, '1ff253ed-4ac3-4562-b569-654adc749038', '2923a168-7491-4c0c-a4ad-a457c2347c09', '[{"id": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "type": "circle"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 6, 1758172274, '1ff253ed-4ac3-4562-b569-654adc749038', '5dbf812f-e875-4556-a3fd-33acda99aa40', '[{"id": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "type": "circle"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 7, 1965369028, '1ff253ed-4ac3-4562-b569-654adc749038', '879ad6b1-8886-4ae7-bd6f-4e0646ff6cea', '[{"id": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "type": "circle"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 8, 1593847355, '1ff253ed-4ac3-4562-b569-654adc749038', '1c018d8c-3de2-4772-aee3-440fcfbd611a', '[{"id": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "type": "circle"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 9, 291294274, '1ff253ed-4ac3-4562-b569-654adc749038', '2fdce5da-5a06-4060-8166-a6b392acef0b', '[{"id": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "type": "circle"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 10, 630811914, '1ff253ed-4ac3-4562-b569-654adc749038', '9d019ecf-bfd2-4e3c-a80e-605cfd103ceb', '[{"id": "c5c493a8-6287-4731-acc3-4155cc8b811b", "type": "vital"}, {"id": "a1e6494f-809d-58a2-9ea3-1ef257da4664", "type": "vital"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 11, 2086009987, '1ff253ed-4ac3-4562-b569-654adc749038', '3fc43a2e-9f41-40a1-9987-7c249cb40bb6', '[{"id": "c5c493a8-6287-4731-acc3-4155cc8b811b", "type": "vital"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 12, 29980501, '1ff253ed-4ac3-4562-b569-654adc749038', '1fa14b66-ea2f-4db0-9cc5-d0040b04834b', '[{"id": "c5c493a8-6287-4731-acc3-4155cc8b811b", "type": "vital"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 13, 166491372, '1ff253ed-4ac3-4562-b569-654adc749038', '0c5159ac-bb07-406b-af33-3fc2205aafae', '[{"id": "c5c493a8-6287-4731-acc3-4155cc8b811b", "type": "vital"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 14, 333130351, '1ff253ed-4ac3-4562-b569-654adc749038', 'b831e48b-2d0b-4228-95b1-d3f8044c68e9', '[{"id": "35a88087-e789-490c-9b94-47d44ce8a8bf", "type": "note"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 15, 345709950, '1ff253ed-4ac3-4562-b569-654adc749038', 'f804f421-fde7-4cf5-a942-9c83a2644092', '[{"id": "35a88087-e789-490c-9b94-47d44ce8a8bf", "type": "note"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 16, 906896998, '1ff253ed-4ac3-4562-b569-654adc749038', '037e207c-3b02-4c6a-9688-523b18bb5bbf', '[{"id": "35a88087-e789-490c-9b94-47d44ce8a8bf", "type": "note"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 17, 970426878, '1ff253ed-4ac3-4562-b569-654adc749038', 'c422280c-4a4d-4d6a-a024-099bd5873560', '[{"id": "35a88087-e789-490c-9b94-47d44ce8a8bf", "type": "note"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 18, 920316130, '1ff253ed-4ac3-4562-b569-654adc749038', 'c598aafb-124c-4027-83ca-4181808e0927', '[{"id": "f8f73f40-0ac8-427f-a535-d1435eef357e", "type": "event"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 19, 1064437073, '1ff253ed-4ac3-4562-b569-654adc749038', '73644f60-5272-432c-b3f3-825fcf43ebae', '[{"id": "f8f73f40-0ac8-427f-a535-d1435eef357e", "type": "event"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 20, 1663250866, '1ff253ed-4ac3-4562-b569-654adc749038', '8ddb7ee7-74bd-40de-bb3e-ccb2134e20d4', '[{"id": "f8f73f40-0ac8-427f-a535-d1435eef357e", "type": "event"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 21, 1531569003, '1ff253ed-4ac3-4562-b569-654adc749038', 'e506c3ab-4c87-4f2b-b374-3f9c1554daee', '[{"id": "f8f73f40-0ac8-427f-a535-d1435eef357e", "type": "event"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 22, 1877829709, '1ff253ed-4ac3-4562-b569-654adc749038', '969ef663-2c70-4ce7-af63-7a62bae8abc3', '[{"id": "f8f73f40-0ac8-427f-a535-d1435eef357e", "type": "event"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 23, 594526189, '1ff253ed-4ac3-4562-b569-654adc749038', '568e2fe7-8ce8-4536-b894-5aae2a3e9db3', '[{"id": "f8f73f40-0ac8-427f-a535-d1435eef357e", "type": "event"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 24, 1350987884, '1ff253ed-4ac3-4562-b569-654adc749038', '0b212009-7e44-4705-8969-04d6e3706d83', '[{"id": "f8f73f40-0ac8-427f-a535-d1435eef357e", "type": "event"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 25, 339361908, '1ff253ed-4ac3-4562-b569-654adc749038', '36aac061-d4f9-43d8-83c6-6d9d8d9c10fb', '[{"id": "f8f73f40-0ac8-427f-a535-d1435eef357e", "type": "event"}, {"id": "97a654b2-eb8c-5e3f-a6f2-2bc2bc55f327", "type": "event"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 26, 581785177, '1ff253ed-4ac3-4562-b569-654adc749038', '33f759e2-59b4-4489-9ec3-02d0fbbbcfc7', '[{"id": "f8f73f40-0ac8-427f-a535-d1435eef357e", "type": "event"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 27, 666662261, '1ff253ed-4ac3-4562-b569-654adc749038', 'c7b29ecc-6efc-4d2d-ad8a-923d504bb3d1', '[{"id": "f8f73f40-0ac8-427f-a535-d1435eef357e", "type": "event"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 28, 562384604, '1ff253ed-4ac3-4562-b569-654adc749038', '91dedbf6-14e0-4ca8-b0b9-9ce07a1f5185', '[{"id": "f8f73f40-0ac8-427f-a535-d1435eef357e", "type": "event"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 29, 671912159, '1ff253ed-4ac3-4562-b569-654adc749038', 'ddd094a7-4c26-4c17-b419-fc4c0023c9a6', '[{"id": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "type": "calendarSettings"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 30, 2116250440, '1ff253ed-4ac3-4562-b569-654adc749038', 'bfe90482-2826-479e-895a-0dd24757307e', '[{"id": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "type": "calendarSettings"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 31, 1380484061, '1ff253ed-4ac3-4562-b569-654adc749038', '80df2973-052b-4c93-b2f2-08ea218e9c6b', '[{"id": "36cc6aaa-86a0-426b-a18f-3ccff023e1a7", "type": "medication"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 32, 1801626683, '1ff253ed-4ac3-4562-b569-654adc749038', '86f55f11-a69d-453c-989b-7129b49d888b', '[{"id": "4724aaf5-6e54-5bf7-a35d-b5d281101414", "type": "doseEvent"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 33, 1400638446, '1ff253ed-4ac3-4562-b569-654adc749038', '8bc2002b-3bbb-433c-bd90-b46398e2f8a7', '[{"id": "4724aaf5-6e54-5bf7-a35d-b5d281101414", "type": "doseEvent"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 34, 776738996, '1ff253ed-4ac3-4562-b569-654adc749038', '09a7559c-e6d0-415c-a5b2-70c3ac1370b5', '[{"id": "4724aaf5-6e54-5bf7-a35d-b5d281101414", "type": "doseEvent"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 35, 1473454442, '1ff253ed-4ac3-4562-b569-654adc749038', 'c745c028-24e2-4f1a-908c-5b8e6fd94c10', '[{"id": "4724aaf5-6e54-5bf7-a35d-b5d281101414", "type": "doseEvent"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 36, 1089817653, '1ff253ed-4ac3-4562-b569-654adc749038', 'ad158cc7-eab0-489e-847f-f8009f35a640', '[{"id": "7d406100-61a0-5966-a588-bf1eb4d69ef6", "type": "doseEvent"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 37, 41865619, '1ff253ed-4ac3-4562-b569-654adc749038', '1d16b735-e53b-4abc-a610-cb41762b7c4d', '[{"id": "36cc6aaa-86a0-426b-a18f-3ccff023e1a7", "type": "medication"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 38, 542311510, '1ff253ed-4ac3-4562-b569-654adc749038', '3d5d9c45-97ae-4b1f-b6e2-af9c1ec9d5a0', '[{"id": "8e70e7ab-7b0d-44c4-8971-ab575caf0b15", "type": "medication"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 39, 1879358009, '1ff253ed-4ac3-4562-b569-654adc749038', '65e610da-104f-4bef-af64-e80ed75b17a3', '[{"id": "3efac898-5a06-4114-b7f3-eb6247ac2952", "type": "doseEvent"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 40, 1558319782, '1ff253ed-4ac3-4562-b569-654adc749038', '72916601-fe65-4728-b327-0ed2456c40b8', '[{"id": "8e70e7ab-7b0d-44c4-8971-ab575caf0b15", "type": "medication"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 41, 1193991826, '1ff253ed-4ac3-4562-b569-654adc749038', 'bd289462-5c32-4fb8-980a-9cafaf26178a', '[{"id": "8e70e7ab-7b0d-44c4-8971-ab575caf0b15", "type": "medication"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 42, 2062849689, '1ff253ed-4ac3-4562-b569-654adc749038', '8263ea68-fbf1-4568-95bf-08d8c6206bb9', '[{"id": "8e70e7ab-7b0d-44c4-8971-ab575caf0b15", "type": "medication"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 43, 1124937396, '1ff253ed-4ac3-4562-b569-654adc749038', '460dd160-73f4-4ba6-8e54-6f383fa11a04', '[{"id": "d5052dc2-ee06-41a8-b1fe-b6a43d8974f5", "type": "taskTemplate"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 44, 2037912471, '1ff253ed-4ac3-4562-b569-654adc749038', '48453456-b22a-48df-b2a6-799218371a82', '[{"id": "6db60517-b0d6-5d39-8977-ba4b01e8f344", "type": "taskInstance"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 45, 1958454235, '1ff253ed-4ac3-4562-b569-654adc749038', 'defdfc42-1054-4c5b-8ef5-80b29385941d', '[{"id": "d5052dc2-ee06-41a8-b1fe-b6a43d8974f5", "type": "taskTemplate"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 46, 1468466457, '1ff253ed-4ac3-4562-b569-654adc749038', '55708537-5c09-4f41-a80f-53244c0e661f', '[{"id": "d5052dc2-ee06-41a8-b1fe-b6a43d8974f5", "type": "taskTemplate"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 47, 1616117010, '1ff253ed-4ac3-4562-b569-654adc749038', '50e46d74-10a9-4539-bfa2-e5fb343f4f73', '[{"id": "d5052dc2-ee06-41a8-b1fe-b6a43d8974f5", "type": "taskTemplate"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 48, 414724400, '1ff253ed-4ac3-4562-b569-654adc749038', 'a2bc78dc-6bd2-42f4-8c65-abe1e5920727', '[{"id": "d61891f1-ff39-4715-9868-55c5de216a57", "type": "taskInstance"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 49, 1118217886, '1ff253ed-4ac3-4562-b569-654adc749038', 'ebbcbcf4-2c4a-4d04-a411-3d54d125c7cf', '[{"id": "d61891f1-ff39-4715-9868-55c5de216a57", "type": "taskInstance"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 50, 1341442933, '1ff253ed-4ac3-4562-b569-654adc749038', '79706a15-06a9-4e8a-91d9-afcb35ee0791', '[{"id": "d61891f1-ff39-4715-9868-55c5de216a57", "type": "taskInstance"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 51, 1532340612, '1ff253ed-4ac3-4562-b569-654adc749038', '90999424-12fe-44bc-9924-fbac7bc3e543', '[{"id": "d61891f1-ff39-4715-9868-55c5de216a57", "type": "taskInstance"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 52, 2012091612, '1ff253ed-4ac3-4562-b569-654adc749038', '276b4d88-b687-4fe9-b952-3ffae1a94f20', '[{"id": "bb1f9fda-b08a-4dbc-9c4b-225a783ab9c4", "type": "caregiver"}, {"id": "bb1f9fda-b08a-4dbc-9c4b-225a783ab9c4", "type": "caregiverProfile"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 53, 1632444056, '1ff253ed-4ac3-4562-b569-654adc749038', '19866b04-bbf0-4be0-b5f4-dec8802bce5f', '[{"id": "bb1f9fda-b08a-4dbc-9c4b-225a783ab9c4", "type": "caregiver"}, {"id": "bb1f9fda-b08a-4dbc-9c4b-225a783ab9c4", "type": "caregiverProfile"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 54, 304380410, '1ff253ed-4ac3-4562-b569-654adc749038', 'f2688b30-9975-4f61-b314-51669e9ed594', '[{"id": "53d28fc1-6dc8-4cbc-b5b9-17ef2a0d9d97", "type": "caregiver"}, {"id": "53d28fc1-6dc8-4cbc-b5b9-17ef2a0d9d97", "type": "caregiverProfile"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 55, 1746425900, '1ff253ed-4ac3-4562-b569-654adc749038', '4f72459f-8a9a-4bd6-abc8-818d69cc9c42', '[{"id": "53d28fc1-6dc8-4cbc-b5b9-17ef2a0d9d97", "type": "caregiver"}, {"id": "53d28fc1-6dc8-4cbc-b5b9-17ef2a0d9d97", "type": "caregiverProfile"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 56, 1433274956, '1ff253ed-4ac3-4562-b569-654adc749038', '0413bf25-e6f7-4b3b-908a-18ae0134c877', '[{"id": "f2cf53a4-0947-496f-b468-7ac57715ec01", "type": "shift"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 62, 1594115480, '1ff253ed-4ac3-4562-b569-654adc749038', '098cf9bf-b5c6-4274-851e-a88a6036950a', '[{"id": "829db309-39c3-4a8b-8153-e2aa3aad12e5", "type": "shift"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 63, 1523198074, '1ff253ed-4ac3-4562-b569-654adc749038', 'c8ddabcb-b41c-4ba8-bb18-b8cbb6007d79', '[{"id": "829db309-39c3-4a8b-8153-e2aa3aad12e5", "type": "shift"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 64, 447713483, '1ff253ed-4ac3-4562-b569-654adc749038', '56984c15-e908-4d68-ab62-10616ccbfe7d', '[{"id": "0702158f-9ffb-4328-9a5a-e8e73127ac90", "type": "expense"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 65, 1416232147, '1ff253ed-4ac3-4562-b569-654adc749038', '2e15c551-dc66-4b17-8d3b-f3cfb77cae06', '[{"id": "0702158f-9ffb-4328-9a5a-e8e73127ac90", "type": "expense"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 66, 1740622083, '1ff253ed-4ac3-4562-b569-654adc749038', 'ec78a560-70d4-43db-a855-fa710da5df72', '[{"id": "0702158f-9ffb-4328-9a5a-e8e73127ac90", "type": "expense"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 67, 1029889894, '1ff253ed-4ac3-4562-b569-654adc749038', 'd294e9ad-597f-4b0d-9690-9a97483ee5ca', '[{"id": "0702158f-9ffb-4328-9a5a-e8e73127ac90", "type": "expense"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 69, 544935235, '1ff253ed-4ac3-4562-b569-654adc749038', '70ea28e2-57a0-41ca-b74b-47601c9d5aa0', '[{"id": "5f939898-5a32-4c7f-b3a6-8f5a1386c2f9", "type": "payslip"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 70, 1757177345, '1ff253ed-4ac3-4562-b569-654adc749038', 'faad4c77-a761-44a5-ba4d-626f0275d665', '[{"id": "7f22c344-6943-544b-9c64-06c7d48856b7", "type": "expense"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 71, 1877953877, '1ff253ed-4ac3-4562-b569-654adc749038', 'bbe3aee0-dd20-4b9f-9e58-c232914c16f3', '[{"id": "f0da50c3-de41-4fa6-bc82-b9723b9dc37c", "type": "expense"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 57, 379790352, '1ff253ed-4ac3-4562-b569-654adc749038', '3a4325dc-00bb-4742-863e-a3170a5e93da', '[{"id": "f2cf53a4-0947-496f-b468-7ac57715ec01", "type": "shift"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 58, 1610777586, '1ff253ed-4ac3-4562-b569-654adc749038', 'eb0565e6-9563-48c5-b099-e2583eb0f7b6', '[{"id": "f2cf53a4-0947-496f-b468-7ac57715ec01", "type": "shift"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 59, 253931910, '1ff253ed-4ac3-4562-b569-654adc749038', 'ca65db3c-288d-4ad0-8a73-bc9bc422a71c', '[{"id": "f2cf53a4-0947-496f-b468-7ac57715ec01", "type": "shift"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 60, 67772069, '1ff253ed-4ac3-4562-b569-654adc749038', '0e2ece4b-1bef-40e1-aa25-20bc7a9fb0f1', '[{"id": "f2cf53a4-0947-496f-b468-7ac57715ec01", "type": "shift"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 61, 227746857, '1ff253ed-4ac3-4562-b569-654adc749038', '06eb5a56-56b5-4f90-b6a1-681274fd1ee4', '[{"id": "829db309-39c3-4a8b-8153-e2aa3aad12e5", "type": "shift"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 68, 909619962, '1ff253ed-4ac3-4562-b569-654adc749038', '7d9d4c49-c2e2-48c7-b6f8-8aa6ae14a6a7', '[{"id": "5f939898-5a32-4c7f-b3a6-8f5a1386c2f9", "type": "payslip"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 72, 189315521, '1ff253ed-4ac3-4562-b569-654adc749038', 'f33f0f4b-ea78-4283-a88a-5027f123c6bd', '[{"id": "f0da50c3-de41-4fa6-bc82-b9723b9dc37c", "type": "expense"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 73, 1662352524, '1ff253ed-4ac3-4562-b569-654adc749038', '460c5703-103b-4a77-9eb8-1fb72c630c04', '[{"id": "ff66b30d-4dd0-4d84-9bed-0fc9ded1b992", "type": "member"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 74, 1335145331, '5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b', 'efae6020-9664-441b-8ae1-e3916371122d', '[{"id": "b8798605-aa19-4b4f-9abd-dd80e3365139", "type": "expense"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 75, 836641949, '5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b', 'b3d3a072-b5e1-4211-9097-64b945365ee3', '[{"id": "b8798605-aa19-4b4f-9abd-dd80e3365139", "type": "expense"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 76, 1822377916, NULL, NULL, '[{"id": "7d406100-61a0-5966-a588-bf1eb4d69ef6", "type": "doseEvent"}]', NULL),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 77, 740367089, NULL, NULL, '[{"id": "bb1f9fda-b08a-4dbc-9c4b-225a783ab9c4", "type": "caregiver"}]', NULL);
INSERT INTO public.dose_checks VALUES
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', '2027-01-08 11:30:00+00');
INSERT INTO public.dose_events VALUES
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'doseEvent', '4724aaf5-6e54-5bf7-a35d-b5d281101414', 35, '2027-01-07T10:30:00.000Z', false, '{"id": "4724aaf5-6e54-5bf7-a35d-b5d281101414", "date": "2027-01-07", "name": "Ramipril", "note": null, "time": "12:30", "marks": [{"id": "86f55f11-a69d-453c-989b-7129b49d888b", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "1ff253ed-4ac3-4562-b569-654adc749038", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": "2027-01-07T10:00:00.000Z", "retractedBy": "1ff253ed-4ac3-4562-b569-654adc749038"}, {"id": "09a7559c-e6d0-415c-a5b2-70c3ac1370b5", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "1ff253ed-4ac3-4562-b569-654adc749038", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": "2027-01-07T10:00:00.000Z", "retractedBy": "1ff253ed-4ac3-4562-b569-654adc749038"}, {"id": "c745c028-24e2-4f1a-908c-5b8e6fd94c10", "note": null, "state": "given", "actedAt": "2027-01-07T09:50:00.000Z", "actedBy": "1ff253ed-4ac3-4562-b569-654adc749038", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": null, "retractedBy": null}], "state": "given", "actedAt": "2027-01-07T09:50:00.000Z", "actedBy": "1ff253ed-4ac3-4562-b569-654adc749038", "movedBy": null, "doseText": "5 mg", "isAlerted": false, "scheduledAt": "2027-01-07T10:30:00.000Z", "medicationId": "36cc6aaa-86a0-426b-a18f-3ccff023e1a7"}'),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'doseEvent', '3efac898-5a06-4114-b7f3-eb6247ac2952', 39, '2027-01-07T10:00:00.000Z', false, '{"id": "3efac898-5a06-4114-b7f3-eb6247ac2952", "date": "2027-01-07", "name": "Paracetamol", "note": null, "time": null, "marks": [{"id": "65e610da-104f-4bef-af64-e80ed75b17a3", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "1ff253ed-4ac3-4562-b569-654adc749038", "doseText": "500 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": null, "retractedBy": null}], "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "1ff253ed-4ac3-4562-b569-654adc749038", "movedBy": null, "doseText": "500 mg", "isAlerted": false, "scheduledAt": "2027-01-07T10:00:00.000Z", "medicationId": "8e70e7ab-7b0d-44c4-8971-ab575caf0b15"}'),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'doseEvent', '7d406100-61a0-5966-a588-bf1eb4d69ef6', 76, '2027-01-07T19:00:00.000Z', false, '{"id": "7d406100-61a0-5966-a588-bf1eb4d69ef6", "date": "2027-01-07", "name": "Ramipril", "note": null, "time": "20:00", "marks": [], "state": "missed", "actedAt": null, "actedBy": null, "movedBy": "1ff253ed-4ac3-4562-b569-654adc749038", "doseText": "10 mg", "isAlerted": true, "scheduledAt": "2027-01-07T19:00:00.000Z", "medicationId": "36cc6aaa-86a0-426b-a18f-3ccff023e1a7"}');
INSERT INTO public.events VALUES
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'event', '97a654b2-eb8c-5e3f-a6f2-2bc2bc55f327', 25, '2027-01-15', false, '{"id": "97a654b2-eb8c-5e3f-a6f2-2bc2bc55f327", "end": "2027-01-12T14:00:00.000Z", "type": "treatment", "notes": null, "start": "2027-01-12T13:00:00.000Z", "title": "Physiotherapy", "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "isAllDay": false, "lastDate": "2027-01-15", "location": null, "timezone": "Asia/Jerusalem", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "1ff253ed-4ac3-4562-b569-654adc749038", "firstDate": "2027-01-12", "overrides": {}, "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "1ff253ed-4ac3-4562-b569-654adc749038", "anchorDate": "2027-01-07", "assigneeId": null, "recurrence": {"interval": 1, "weekdays": null, "frequency": "daily", "untilDate": "2027-01-15", "monthlyMode": null, "occurrenceCount": null}, "reminderMin": 30, "continuation": null, "repeatEndDate": "2027-01-15"}'),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'event', 'f8f73f40-0ac8-427f-a535-d1435eef357e', 28, '2027-01-11', false, '{"id": "f8f73f40-0ac8-427f-a535-d1435eef357e", "end": "2027-01-07T14:00:00.000Z", "type": "treatment", "notes": "Bring the walker", "start": "2027-01-07T13:00:00.000Z", "title": "Physiotherapy", "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "isAllDay": false, "lastDate": "2027-01-11", "location": null, "timezone": "Asia/Jerusalem", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "1ff253ed-4ac3-4562-b569-654adc749038", "firstDate": "2027-01-07", "overrides": {"2027-01-08": {"updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "1ff253ed-4ac3-4562-b569-654adc749038"}, "2027-01-09": {"location": "Room 4", "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "1ff253ed-4ac3-4562-b569-654adc749038"}, "2027-01-10": {"updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "1ff253ed-4ac3-4562-b569-654adc749038"}}, "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "1ff253ed-4ac3-4562-b569-654adc749038", "anchorDate": "2027-01-07", "assigneeId": null, "recurrence": {"interval": 1, "weekdays": null, "frequency": "daily", "untilDate": "2027-01-11", "monthlyMode": null, "occurrenceCount": null}, "reminderMin": null, "continuation": {"id": "97a654b2-eb8c-5e3f-a6f2-2bc2bc55f327", "date": "2027-01-12"}, "repeatEndDate": "2027-01-11"}');
INSERT INTO public.expenses VALUES
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'expense', '0702158f-9ffb-4328-9a5a-e8e73127ac90', 67, '2027-01-07', false, '{"id": "0702158f-9ffb-4328-9a5a-e8e73127ac90", "date": "2027-01-07", "note": "Pharmacy", "amount": 604.9, "payerId": null, "category": "medical", "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "1ff253ed-4ac3-4562-b569-654adc749038", "editorIds": {"note": "1ff253ed-4ac3-4562-b569-654adc749038"}, "payslipId": null, "receiptPath": null}'),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'expense', '7f22c344-6943-544b-9c64-06c7d48856b7', 70, '2027-01-07', false, '{"id": "7f22c344-6943-544b-9c64-06c7d48856b7", "date": "2027-01-07", "note": null, "amount": 393.34, "payerId": "1ff253ed-4ac3-4562-b569-654adc749038", "category": "caregiver", "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "1ff253ed-4ac3-4562-b569-654adc749038", "editorIds": {}, "payslipId": "5f939898-5a32-4c7f-b3a6-8f5a1386c2f9", "receiptPath": null}'),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'expense', 'f0da50c3-de41-4fa6-bc82-b9723b9dc37c', 72, '2027-01-07', false, '{"id": "f0da50c3-de41-4fa6-bc82-b9723b9dc37c", "date": "2027-01-07", "note": null, "amount": 100, "payerId": null, "category": "medical", "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "1ff253ed-4ac3-4562-b569-654adc749038", "editorIds": {}, "payslipId": null, "receiptPath": "9419173c-d4af-463c-8d10-da0876c5f284.jpg"}'),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'expense', 'b8798605-aa19-4b4f-9abd-dd80e3365139', 75, '2027-01-07', true, '{"id": "b8798605-aa19-4b4f-9abd-dd80e3365139", "date": "2027-01-07", "note": null, "amount": 100, "payerId": null, "category": "medical", "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b", "editorIds": {}, "payslipId": null, "receiptPath": null}');
INSERT INTO public.experts VALUES
	('8327c097-2e51-471e-8d75-e18a69b2eadf', '{medical,nursing,legal,labor}');
INSERT INTO public.invites VALUES
	('GBSXHM8K', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'family', '2027-01-14 10:00:00.141+00', '6055b060-31db-4b75-8fdf-d05c63e7c607'),
	('FBQQ3J4W', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'caregiver', '2027-01-14 10:00:00.189+00', '5303b92f-6e14-43ad-9ff1-5194404ca549');
INSERT INTO public.kysely_migration VALUES
	('001-core', '2027-01-08T04:20:55.896Z'),
	('002-notifications', '2027-01-08T04:20:55.899Z'),
	('003-vitals', '2027-01-08T04:20:55.904Z'),
	('004-calendar', '2027-01-08T04:20:55.912Z'),
	('005-medications', '2027-01-08T04:20:55.920Z'),
	('006-tasks', '2027-01-08T04:20:55.926Z'),
	('007-notes', '2027-01-08T04:20:55.929Z'),
	('008-payroll', '2027-01-08T04:20:55.945Z'),
	('009-expenses', '2027-01-08T04:20:55.951Z'),
	('010-chat', '2027-01-08T04:20:55.961Z'),
	('011-members', '2027-01-08T04:20:55.963Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.medications VALUES
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'medication', '36cc6aaa-86a0-426b-a18f-3ccff023e1a7', 37, NULL, false, '{"id": "36cc6aaa-86a0-426b-a18f-3ccff023e1a7", "name": "Ramipril", "times": ["12:30", "20:00"], "active": true, "endDate": null, "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "doseText": "10 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "1ff253ed-4ac3-4562-b569-654adc749038", "createdAt": "2027-01-07T10:00:00.000Z", "frequency": "daily", "revisions": [{"times": ["12:30", "20:00"], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "daily", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [], "previousLabels": [{"name": "Ramipril", "until": "2027-01-07T10:00:00.000Z", "doseText": "5 mg"}]}'),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'medication', '8e70e7ab-7b0d-44c4-8971-ab575caf0b15', 42, NULL, false, '{"id": "8e70e7ab-7b0d-44c4-8971-ab575caf0b15", "name": "Paracetamol", "times": [], "active": false, "endDate": null, "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "doseText": "500 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "1ff253ed-4ac3-4562-b569-654adc749038", "createdAt": "2027-01-07T10:00:00.000Z", "frequency": "asNeeded", "revisions": [{"times": [], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "asNeeded", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [{"id": "72916601-fe65-4728-b327-0ed2456c40b8", "from": "2027-01-07T10:00:00.000Z", "until": null, "byUser": "1ff253ed-4ac3-4562-b569-654adc749038", "status": "paused"}], "previousLabels": []}');
INSERT INTO public.members VALUES
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'member', '1ff253ed-4ac3-4562-b569-654adc749038', 1, NULL, false, '{"id": "1ff253ed-4ac3-4562-b569-654adc749038", "role": "admin", "userId": "1ff253ed-4ac3-4562-b569-654adc749038", "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "joinedAt": "2027-01-07T10:00:00.107Z", "caregiverId": null, "displayName": "Dana Levi"}'),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'member', '5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b', 2, NULL, false, '{"id": "5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b", "role": "family", "userId": "5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b", "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "joinedAt": "2027-01-07T10:00:00.169Z", "caregiverId": null, "displayName": "Yossi Levi"}'),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'member', '26d400e9-8ab9-4c13-a421-15b6adb87e65', 3, NULL, false, '{"id": "26d400e9-8ab9-4c13-a421-15b6adb87e65", "role": "caregiver", "userId": "26d400e9-8ab9-4c13-a421-15b6adb87e65", "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "joinedAt": "2027-01-07T10:00:00.213Z", "caregiverId": null, "displayName": "Maria Santos"}'),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'member', 'ff66b30d-4dd0-4d84-9bed-0fc9ded1b992', 73, NULL, true, '{"id": "ff66b30d-4dd0-4d84-9bed-0fc9ded1b992", "role": "professional", "userId": "ff66b30d-4dd0-4d84-9bed-0fc9ded1b992", "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "joinedAt": "2027-01-07T10:00:00.253Z", "caregiverId": null, "displayName": ""}');
INSERT INTO public.notes VALUES
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'note', '35a88087-e789-490c-9b94-47d44ce8a8bf', 17, '2027-01-07T10:00:00.000Z', false, '{"id": "35a88087-e789-490c-9b94-47d44ce8a8bf", "kind": "handover", "text": "שלום مرحبا Привет 🌿 it''s \"quoted\"", "byRole": "admin", "byUser": "1ff253ed-4ac3-4562-b569-654adc749038", "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "editedAt": "2027-01-07T10:00:00.000Z", "editedBy": "1ff253ed-4ac3-4562-b569-654adc749038", "writtenAt": "2027-01-07T10:00:00.000Z"}');
INSERT INTO public.notifications VALUES
	('0e9c7bfd-09a8-4010-ae1f-5fed2f594c62', '1ff253ed-4ac3-4562-b569-654adc749038', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'memberJoined', 'member-joined:5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b:2027-01-07T10:00:00.169Z', '5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:00.169+00', NULL),
	('c74c3274-f6f3-42e5-a92f-40c93432f9af', '1ff253ed-4ac3-4562-b569-654adc749038', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'memberJoined', 'member-joined:26d400e9-8ab9-4c13-a421-15b6adb87e65:2027-01-07T10:00:00.213Z', '26d400e9-8ab9-4c13-a421-15b6adb87e65', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:00.213+00', NULL),
	('550949b3-81a7-4843-9a3c-6647d133e24b', '1ff253ed-4ac3-4562-b569-654adc749038', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'memberJoined', 'member-joined:ff66b30d-4dd0-4d84-9bed-0fc9ded1b992:2027-01-07T10:00:00.253Z', 'ff66b30d-4dd0-4d84-9bed-0fc9ded1b992', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:00.253+00', NULL),
	('6009411d-16ef-4532-b704-63821638fb6f', 'ff66b30d-4dd0-4d84-9bed-0fc9ded1b992', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'note', 'note:35a88087-e789-490c-9b94-47d44ce8a8bf', '1ff253ed-4ac3-4562-b569-654adc749038', '{admin,family,caregiver,professional}', '/notes/35a88087-e789-490c-9b94-47d44ce8a8bf', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('7b7567b5-e26c-4177-936d-8aeae0d63ae9', '5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'note', 'note:35a88087-e789-490c-9b94-47d44ce8a8bf', '1ff253ed-4ac3-4562-b569-654adc749038', '{admin,family,caregiver,professional}', '/notes/35a88087-e789-490c-9b94-47d44ce8a8bf', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('df73951e-6466-4719-b011-35f241ce492f', '26d400e9-8ab9-4c13-a421-15b6adb87e65', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'note', 'note:35a88087-e789-490c-9b94-47d44ce8a8bf', '1ff253ed-4ac3-4562-b569-654adc749038', '{admin,family,caregiver,professional}', '/notes/35a88087-e789-490c-9b94-47d44ce8a8bf', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('445fec71-86ac-413b-9889-49efdd5b5e9b', '5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'medicationChanged', 'medication.changed:80df2973-052b-4c93-b2f2-08ea218e9c6b', '1ff253ed-4ac3-4562-b569-654adc749038', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('bd77d7cd-ef86-4630-8b33-4d5d804ca1b2', '26d400e9-8ab9-4c13-a421-15b6adb87e65', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'medicationChanged', 'medication.changed:80df2973-052b-4c93-b2f2-08ea218e9c6b', '1ff253ed-4ac3-4562-b569-654adc749038', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('c44d603c-62bb-4ad3-8c9d-e237f0f6bbd7', '5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'doseMarked', 'dose.marked:2027-01-07T10:30:00.000Z:given:0:0', '1ff253ed-4ac3-4562-b569-654adc749038', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "سُجِّل إعطاء جرعة الساعة 12:30.", "title": "أُعطيت جرعة"}, "en": {"body": "A dose for 12:30 was recorded as given.", "title": "Dose given"}, "he": {"body": "נרשם שניתנה מנה של 12:30.", "title": "מנה ניתנה"}, "ru": {"body": "Дано лекарство, назначенное на 12:30.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('485d3b9a-c370-4969-b9bf-0cd08ef60659', '5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'doseUndone', 'dose.retracted:8bc2002b-3bbb-433c-bd90-b46398e2f8a7', '1ff253ed-4ac3-4562-b569-654adc749038', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "أُلغي تسجيل إعطاء جرعة الساعة 12:30. يُرجى السؤال قبل إعطائها.", "title": "أُلغي تسجيل"}, "en": {"body": "A dose for 12:30 is no longer recorded as given. Ask before giving it.", "title": "A mark was undone"}, "he": {"body": "בוטל הסימון ״ניתנה״ למנה של 12:30. יש לברר לפני שנותנים.", "title": "סימון בוטל"}, "ru": {"body": "С приёма в 12:30 снята отметка «Дано». Уточните, прежде чем давать лекарство.", "title": "Отметка снята"}}', '2027-01-07 10:00:00+00', NULL),
	('10e69bdd-92a8-45f6-b8e3-76b7131d8e4a', '5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'doseMarked', 'dose.marked:2027-01-07T10:30:00.000Z:given:0:1', '1ff253ed-4ac3-4562-b569-654adc749038', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "سُجِّل إعطاء جرعة الساعة 12:30.", "title": "أُعطيت جرعة"}, "en": {"body": "A dose for 12:30 was recorded as given.", "title": "Dose given"}, "he": {"body": "נרשם שניתנה מנה של 12:30.", "title": "מנה ניתנה"}, "ru": {"body": "Дано лекарство, назначенное на 12:30.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('6e57471e-59d8-4a75-978e-bce14aa553f0', '5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'medicationChanged', 'medication.changed:3d5d9c45-97ae-4b1f-b6e2-af9c1ec9d5a0', '1ff253ed-4ac3-4562-b569-654adc749038', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('ce627196-6110-4562-b43d-607abb551347', '26d400e9-8ab9-4c13-a421-15b6adb87e65', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'medicationChanged', 'medication.changed:3d5d9c45-97ae-4b1f-b6e2-af9c1ec9d5a0', '1ff253ed-4ac3-4562-b569-654adc749038', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('ef1e78bf-1db1-43c7-a3a4-c30a9db84850', '5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'doseMarked', 'dose.marked:3efac898-5a06-4114-b7f3-eb6247ac2952', '1ff253ed-4ac3-4562-b569-654adc749038', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "أُعطيت جرعة عند الحاجة الساعة 12:00.", "title": "أُعطيت جرعة"}, "en": {"body": "An as-needed dose was given at 12:00.", "title": "Dose given"}, "he": {"body": "מנה לפי הצורך ניתנה ב־12:00.", "title": "מנה ניתנה"}, "ru": {"body": "Лекарство по необходимости дано в 12:00.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('2dc62f06-8f93-430f-a01b-cb5466123013', '5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'medicationChanged', 'medication.changed:72916601-fe65-4728-b327-0ed2456c40b8', '1ff253ed-4ac3-4562-b569-654adc749038', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "أُوقف علاج مؤقتًا"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication paused"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "טיפול תרופתי הושהה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Приём поставлен на паузу"}}', '2027-01-07 10:00:00+00', NULL),
	('0662a5e8-49db-4067-be49-2e5678dfc39a', '26d400e9-8ab9-4c13-a421-15b6adb87e65', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'medicationChanged', 'medication.changed:72916601-fe65-4728-b327-0ed2456c40b8', '1ff253ed-4ac3-4562-b569-654adc749038', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "أُوقف علاج مؤقتًا"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication paused"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "טיפול תרופתי הושהה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Приём поставлен на паузу"}}', '2027-01-07 10:00:00+00', NULL),
	('8aa53cb0-8c1a-44d3-a70d-db18941cd610', '5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'medicationChanged', 'medication.changed:bd289462-5c32-4fb8-980a-9cafaf26178a', '1ff253ed-4ac3-4562-b569-654adc749038', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "حُذف دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication deleted"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תרופה נמחקה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Лекарство удалено"}}', '2027-01-07 10:00:00+00', NULL),
	('43d1312d-664d-42a3-a86b-a1f9709d35e1', '26d400e9-8ab9-4c13-a421-15b6adb87e65', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'medicationChanged', 'medication.changed:bd289462-5c32-4fb8-980a-9cafaf26178a', '1ff253ed-4ac3-4562-b569-654adc749038', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "حُذف دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication deleted"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תרופה נמחקה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Лекарство удалено"}}', '2027-01-07 10:00:00+00', NULL),
	('3c0d9deb-8570-4a0f-ad19-014ef15660cd', '5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'medicationChanged', 'medication.changed:8263ea68-fbf1-4568-95bf-08d8c6206bb9', '1ff253ed-4ac3-4562-b569-654adc749038', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('d966ff64-4cd8-4848-9df0-b43bcdc8667d', '5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'medicationChanged', 'medication.changed:1d16b735-e53b-4abc-a610-cb41762b7c4d', '1ff253ed-4ac3-4562-b569-654adc749038', '{admin,family,caregiver}', '/medications/36cc6aaa-86a0-426b-a18f-3ccff023e1a7', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "عُدّل دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication changed"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "שינוי בתרופה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Назначение изменено"}}', '2027-01-07 10:00:00+00', NULL),
	('3671778c-13d6-4dd3-8e41-a72e3bc9062e', '26d400e9-8ab9-4c13-a421-15b6adb87e65', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'medicationChanged', 'medication.changed:1d16b735-e53b-4abc-a610-cb41762b7c4d', '1ff253ed-4ac3-4562-b569-654adc749038', '{admin,family,caregiver}', '/medications/36cc6aaa-86a0-426b-a18f-3ccff023e1a7', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "عُدّل دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication changed"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "שינוי בתרופה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Назначение изменено"}}', '2027-01-07 10:00:00+00', NULL),
	('1e8793b8-bf63-4ad2-8873-7a1860f3f32d', '26d400e9-8ab9-4c13-a421-15b6adb87e65', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'medicationChanged', 'medication.changed:8263ea68-fbf1-4568-95bf-08d8c6206bb9', '1ff253ed-4ac3-4562-b569-654adc749038', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('05e72507-60b5-42c3-a50b-476f7aeca785', '8327c097-2e51-471e-8d75-e18a69b2eadf', NULL, 'chatReply', 'chatReply/6face090-68ed-4b0f-91db-e74db653b838/39d12c3d-b57f-4566-9b32-15518fec682f', NULL, NULL, '/console/6face090-68ed-4b0f-91db-e74db653b838', '{"ar": {"body": "هناك سؤال بانتظار الرد.", "title": "رسالة جديدة"}, "en": {"body": "Open the console to answer.", "title": "New message"}, "he": {"body": "שאלה ממתינה למענה.", "title": "הודעה חדשה"}, "ru": {"body": "Вопрос ждёт ответа.", "title": "Новое сообщение"}}', '2027-01-07 10:00:00+00', NULL),
	('49fb1643-b7ab-467a-a230-239037e6d7c6', '1ff253ed-4ac3-4562-b569-654adc749038', NULL, 'chatReply', 'chatReply/6face090-68ed-4b0f-91db-e74db653b838/48effc1b-bb90-4b92-be98-6df34da0bb00', NULL, NULL, '/chat/6face090-68ed-4b0f-91db-e74db653b838', '{"ar": {"body": "الردّ بانتظارك في محادثة الاستشارة.", "title": "وصل ردّ على سؤالك"}, "en": {"body": "Open the conversation to read the answer.", "title": "The expert replied"}, "he": {"body": "התשובה מחכה בשיחת הייעוץ.", "title": "התקבלה תשובה לשאלה שלך"}, "ru": {"body": "Откройте консультацию, чтобы прочитать ответ.", "title": "Ответ эксперта"}}', '2027-01-07 10:00:00+00', NULL),
	('8bd22a6a-5066-41c2-937e-ff57f3ea2390', '5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'missedDose', 'dose.missed:e688811f-ee3d-56ac-9074-c05a6d72fbe9', NULL, '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "لم تُسجَّل جرعة الساعة 21:00 (7 كانون الثاني). يُرجى السؤال قبل إعطائها.", "title": "جرعة فائتة"}, "en": {"body": "A dose due at 21:00 (7 January) was not recorded. Ask before giving it.", "title": "Missed dose"}, "he": {"body": "מנה של 21:00 (7 בינואר) לא נרשמה. יש לברר לפני שנותנים.", "title": "מנה הוחמצה"}, "ru": {"body": "Приём в 21:00 (7 января) не отмечен. Уточните, прежде чем давать лекарство.", "title": "Приём не отмечен"}}', '2027-01-08 10:00:00+00', NULL),
	('0a259dcd-06d6-415b-934b-db79f5e56936', '1ff253ed-4ac3-4562-b569-654adc749038', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'missedDose', 'dose.missed:e688811f-ee3d-56ac-9074-c05a6d72fbe9', NULL, '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "لم تُسجَّل جرعة الساعة 21:00 (7 كانون الثاني). يُرجى السؤال قبل إعطائها.", "title": "جرعة فائتة"}, "en": {"body": "A dose due at 21:00 (7 January) was not recorded. Ask before giving it.", "title": "Missed dose"}, "he": {"body": "מנה של 21:00 (7 בינואר) לא נרשמה. יש לברר לפני שנותנים.", "title": "מנה הוחמצה"}, "ru": {"body": "Приём в 21:00 (7 января) не отмечен. Уточните, прежде чем давать лекарство.", "title": "Приём не отмечен"}}', '2027-01-08 10:00:00+00', NULL),
	('dc2f6db5-a815-4c63-80e0-fbace93eeae1', '1ff253ed-4ac3-4562-b569-654adc749038', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'documentExpiry', 'document-expiry:bb1f9fda-b08a-4dbc-9c4b-225a783ab9c4:visa:2027-02-06:60', NULL, '{admin}', '/caregivers/bb1f9fda-b08a-4dbc-9c4b-225a783ab9c4', '{"ar": {"body": "يمكن معرفة ما يلزم تجديده في مارفا.", "title": "وثيقة لمقدّم/ة الرعاية تنتهي صلاحيتها قريبًا"}, "en": {"body": "Open Marva to see which one to renew.", "title": "A caregiver’s document expires soon"}, "he": {"body": "במרווה אפשר לראות מה צריך לחדש.", "title": "מסמך של המטפל/ת עומד לפוג"}, "ru": {"body": "Откройте Марву и посмотрите, что продлить.", "title": "Скоро истекает срок документа сиделки"}}', '2027-01-08 10:00:00+00', NULL);
INSERT INTO public.payslips VALUES
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'payslip', '5f939898-5a32-4c7f-b3a6-8f5a1386c2f9', 69, NULL, false, '{"id": "5f939898-5a32-4c7f-b3a6-8f5a1386c2f9", "net": 330.85, "gross": 367.61, "hours": {"holiday": 0, "regular": 10.5, "restDay": 0}, "lines": [{"kind": "regular", "rate": 35.01, "unit": "minute", "amount": 367.61, "quantity": 630}], "month": "2027-01", "state": "final", "terms": {"payType": "hourly", "baseRate": 35.01, "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "employeeDeductPct": 10}, "basePay": null, "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "setAside": 0, "workTime": {"minutes": {"holiday": 0, "regular": 630, "restDay": 0}, "leaveDays": 0, "premiumDays": null}, "amountDue": 280.85, "createdAt": "2027-01-07T10:00:00.000Z", "editorIds": {"28f46dea-f9ca-559c-8524-1f6d67d20ff2": "1ff253ed-4ac3-4562-b569-654adc749038"}, "totalCost": 393.34, "employerSs": 25.73, "adjustments": [{"id": "28f46dea-f9ca-559c-8524-1f6d67d20ff2", "kind": "advance", "label": "Advance", "amount": 50}], "caregiverId": "bb1f9fda-b08a-4dbc-9c4b-225a783ab9c4", "finalizedAt": "2027-01-07T10:00:00.000Z", "finalizedBy": "1ff253ed-4ac3-4562-b569-654adc749038", "patientName": "Rivka Levi", "leaveBalance": 13, "supersedesId": null, "caregiverName": "Maria Santos", "employeeDeduct": 36.76}');
INSERT INTO public.purchases VALUES
	('385b080d-0093-4d94-bc77-edac31d1fbda', 'expert_conversation', '1ff253ed-4ac3-4562-b569-654adc749038', '2027-01-07 10:00:00+00');
INSERT INTO public.rate_limits VALUES
	('create-circle:1ff253ed-4ac3-4562-b569-654adc749038', 1, 1799385656076),
	('join-by-user:5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b', 0, 1799382956143),
	('join-by-user:26d400e9-8ab9-4c13-a421-15b6adb87e65', 0, 1799382956188),
	('join-by-address:127.0.0.1', 0, 1799382956143),
	('join-by-user:ff66b30d-4dd0-4d84-9bed-0fc9ded1b992', 0, 1799382956226),
	('receipt-upload:1ff253ed-4ac3-4562-b569-654adc749038', 1, 1799382657122),
	('sign-in:127.0.0.1', 0, 1799382116032);
INSERT INTO public.receipt_files VALUES
	('9419173c-d4af-463c-8d10-da0876c5f284.jpg', 'ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'f0da50c3-de41-4fa6-bc82-b9723b9dc37c', NULL);
INSERT INTO public.sessions VALUES
	('eab27cd2-ce57-4e37-adc9-688f5169e339', '1ff253ed-4ac3-4562-b569-654adc749038', '2027-02-06 10:00:00.085+00'),
	('6b2bb419-cbae-46b3-9df8-060941eb191d', '5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b', '2027-02-06 10:00:00.16+00'),
	('1e8271b1-8a72-4ef4-87ff-15a7eaf6ba1f', '26d400e9-8ab9-4c13-a421-15b6adb87e65', '2027-02-06 10:00:00.205+00'),
	('0370ee4c-1c0f-489f-8baa-2fce674cecb8', 'ff66b30d-4dd0-4d84-9bed-0fc9ded1b992', '2027-02-06 10:00:00.242+00'),
	('0dded910-104e-44c2-8cb4-c78f53d7acdf', '8327c097-2e51-471e-8d75-e18a69b2eadf', '2027-02-06 10:00:00+00');
INSERT INTO public.shifts VALUES
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'shift', 'f2cf53a4-0947-496f-b468-7ac57715ec01', 60, '2027-01-06T23:00:00.000Z', false, '{"id": "f2cf53a4-0947-496f-b468-7ac57715ec01", "end": "2027-01-07T06:30:00.000Z", "kind": "regular", "note": null, "start": "2027-01-06T23:00:00.000Z", "state": "approved", "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "loggedAt": "2027-01-07T10:00:00.000Z", "loggedBy": "1ff253ed-4ac3-4562-b569-654adc749038", "revision": 1, "editorIds": {}, "leaveDates": [], "reviewedAt": "2027-01-07T10:00:00.000Z", "reviewedBy": "1ff253ed-4ac3-4562-b569-654adc749038", "caregiverId": "bb1f9fda-b08a-4dbc-9c4b-225a783ab9c4"}'),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'shift', '829db309-39c3-4a8b-8153-e2aa3aad12e5', 63, '2027-01-07T07:00:00.000Z', false, '{"id": "829db309-39c3-4a8b-8153-e2aa3aad12e5", "end": "2027-01-07T10:00:00.000Z", "kind": "regular", "note": null, "start": "2027-01-07T07:00:00.000Z", "state": "approved", "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "loggedAt": "2027-01-07T10:00:00.000Z", "loggedBy": "1ff253ed-4ac3-4562-b569-654adc749038", "revision": 2, "editorIds": {"end": "1ff253ed-4ac3-4562-b569-654adc749038"}, "leaveDates": [], "reviewedAt": "2027-01-07T10:00:00.000Z", "reviewedBy": "1ff253ed-4ac3-4562-b569-654adc749038", "caregiverId": "bb1f9fda-b08a-4dbc-9c4b-225a783ab9c4"}');
INSERT INTO public.task_instances VALUES
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'taskInstance', '6db60517-b0d6-5d39-8977-ba4b01e8f344', 44, '2027-01-07', false, '{"id": "6db60517-b0d6-5d39-8977-ba4b01e8f344", "date": "2027-01-07", "note": null, "time": null, "state": "done", "title": "Walk", "doneAt": "2027-01-07T10:00:00.000Z", "doneBy": "1ff253ed-4ac3-4562-b569-654adc749038", "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "createdBy": null, "assigneeId": null, "templateId": "d5052dc2-ee06-41a8-b1fe-b6a43d8974f5"}'),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'taskInstance', 'd61891f1-ff39-4715-9868-55c5de216a57', 51, '2027-01-07', false, '{"id": "d61891f1-ff39-4715-9868-55c5de216a57", "date": "2027-01-07", "note": null, "time": null, "state": "open", "title": "Buy gloves", "doneAt": null, "doneBy": null, "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "createdBy": "1ff253ed-4ac3-4562-b569-654adc749038", "assigneeId": "1ff253ed-4ac3-4562-b569-654adc749038", "templateId": null}');
INSERT INTO public.task_templates VALUES
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'taskTemplate', 'd5052dc2-ee06-41a8-b1fe-b6a43d8974f5', 47, NULL, false, '{"id": "d5052dc2-ee06-41a8-b1fe-b6a43d8974f5", "time": "17:00", "title": "Walk", "active": true, "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "assigneeId": null, "repeatDays": [0, 1, 2, 3, 4, 5, 6], "effectiveFrom": "2027-01-08", "previousRevisions": [{"time": null, "title": "Walk", "active": true, "assigneeId": null, "repeatDays": [0, 1, 2, 3, 4, 5, 6], "effectiveFrom": "2027-01-07"}]}');
INSERT INTO public.users VALUES
	('1ff253ed-4ac3-4562-b569-654adc749038', 'google:c61b701c-d37f-4551-9aba-a2eac9262bf6', 'Dana Levi', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.054+00'),
	('5f98ac7d-0f3e-471c-aaaa-1e2c7965d40b', 'google:505ba71a-ec09-44ce-8519-b5fabad84422', 'Yossi Levi', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.156+00'),
	('26d400e9-8ab9-4c13-a421-15b6adb87e65', 'google:5c9056e7-ddd5-4c03-8a9a-8d52dd40aad7', 'Maria Santos', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.203+00'),
	('ff66b30d-4dd0-4d84-9bed-0fc9ded1b992', 'google:4e73c688-b47c-4935-a9db-25129133e04f', 'Samira Haddad', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.239+00'),
	('8327c097-2e51-471e-8d75-e18a69b2eadf', 'google:8916858a-bc78-4576-89fc-1f7143c43dfa', 'Yael Mor', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00+00');
INSERT INTO public.vital_readings VALUES
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'vital', 'a1e6494f-809d-58a2-9ea3-1ef257da4664', 10, '2027-01-07T10:00:00.000Z', false, '{"id": "a1e6494f-809d-58a2-9ea3-1ef257da4664", "note": null, "type": "pulse", "unit": "bpm", "byUser": "1ff253ed-4ac3-4562-b569-654adc749038", "value1": 71, "value2": null, "takenAt": "2027-01-07T10:00:00.000Z", "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "correctedAt": null, "correctedBy": null, "mealContext": null}'),
	('ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d', 'vital', 'c5c493a8-6287-4731-acc3-4155cc8b811b', 13, '2027-01-07T10:00:00.000Z', false, '{"id": "c5c493a8-6287-4731-acc3-4155cc8b811b", "note": null, "type": "bp", "unit": "mmHg", "byUser": "1ff253ed-4ac3-4562-b569-654adc749038", "value1": 131, "value2": 84, "takenAt": "2027-01-07T10:00:00.000Z", "circleId": "ce2d7ef7-7a11-4a51-bf64-697c25d7ae2d", "correctedAt": "2027-01-07T10:00:00.000Z", "correctedBy": "1ff253ed-4ac3-4562-b569-654adc749038", "mealContext": null}');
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
