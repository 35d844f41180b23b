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
	('h3hX2HnNbNYEo06GbuqXHlt8O4MzDHtjySDTgoLEi78', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', '40d62e59-5586-410f-b0e6-ad5b51d70eb6');
INSERT INTO public.calendar_settings VALUES
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'calendarSettings', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 30, NULL, false, '{"id": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "holidayTraditions": []}');
INSERT INTO public.caregiver_profiles VALUES
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'caregiverProfile', '0d17c46b-b3a5-4472-8155-d8b2be9254d3', 53, NULL, false, '{"id": "0d17c46b-b3a5-4472-8155-d8b2be9254d3", "name": "Maria Santos", "active": true, "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "restWeekday": 6}'),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'caregiverProfile', '6e0a9be5-6f5f-4ae0-aadc-8335110eaebc', 55, NULL, true, '{"id": "6e0a9be5-6f5f-4ae0-aadc-8335110eaebc", "name": "Maria Santos", "active": true, "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "restWeekday": 6}');
INSERT INTO public.caregivers VALUES
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'caregiver', '6e0a9be5-6f5f-4ae0-aadc-8335110eaebc', 55, NULL, true, '{"id": "6e0a9be5-6f5f-4ae0-aadc-8335110eaebc", "name": "Maria Santos", "active": true, "origin": "foreign", "userId": null, "endDate": null, "payType": "hourly", "baseRate": 40, "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "createdAt": "2027-01-07T10:00:00.000Z", "startDate": "2026-01-01", "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "payslipLocale": null, "priorLeaveDays": null, "visaExpiryDate": null, "documentCheckAt": null, "holidaysPerYear": null, "leaveDaysPerYear": 12, "permitExpiryDate": null, "employeeDeductPct": 10, "insuranceExpiryDate": null}'),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'caregiver', '0d17c46b-b3a5-4472-8155-d8b2be9254d3', 77, NULL, false, '{"id": "0d17c46b-b3a5-4472-8155-d8b2be9254d3", "name": "Maria Santos", "active": true, "origin": "foreign", "userId": null, "endDate": null, "payType": "hourly", "baseRate": 35.01, "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "createdAt": "2027-01-07T10:00:00.000Z", "startDate": "2026-01-01", "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "payslipLocale": null, "priorLeaveDays": null, "visaExpiryDate": "2027-02-06", "documentCheckAt": "2027-01-23T06:00:00.000Z", "holidaysPerYear": null, "leaveDaysPerYear": 12, "permitExpiryDate": null, "employeeDeductPct": 10, "insuranceExpiryDate": null}');
INSERT INTO public.chat_credits VALUES
	('40d62e59-5586-410f-b0e6-ad5b51d70eb6', 0, '0d398ca0-8c8a-46bb-953a-b02c36dc1fdf');
INSERT INTO public.chat_messages VALUES
	('b582ee9c-5240-4427-91be-f95bc87f9e76', 1, '33c31bc9-78d1-4d82-869f-578696cd6eb4', 'asker', NULL, 'שאלה', '{"profile": {"birthYear": 1941}}', '2027-01-07 10:00:00+00'),
	('b582ee9c-5240-4427-91be-f95bc87f9e76', 2, '80861eea-caa4-4e67-8220-b6fb79fc6456', 'expert', 'b541e968-3995-4fcb-8a67-76730bf0d6f1', 'Ответ', NULL, '2027-01-07 10:00:00+00');
INSERT INTO public.chat_sessions VALUES
	('b582ee9c-5240-4427-91be-f95bc87f9e76', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'b541e968-3995-4fcb-8a67-76730bf0d6f1', 'labor', '2027-01-07 10:00:00+00', NULL, true, 2, 0, 0);
INSERT INTO public.circle_profiles VALUES
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'circle', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 9, NULL, false, '{"id": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "contacts": [{"id": "1098ef6c-ec53-4ffc-9af8-683fcbb5ca9a", "name": "Clinic", "phone": "04-000-0117", "relation": null}], "timezone": "Asia/Jerusalem", "allergies": "Penicillin, noted on 2027-01-07", "birthYear": null, "createdBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "conditions": "", "statusNote": "שלום مرحبا Привет 🌿 it''s \"quoted\"", "patientName": "Rivka Levi", "statusNoteAt": "2027-01-07T10:00:00.000Z", "statusNoteBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6"}');
INSERT INTO public.circles VALUES
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 77);
INSERT INTO public.commits VALUES
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 1, 1332302189, NULL, NULL, '[{"id": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "type": "circle"}, {"id": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "type": "member"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 2, 542035751, NULL, NULL, '[{"id": "757270f4-5234-40f7-9414-87a1ec81b2c7", "type": "member"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 3, 1147768030, NULL, NULL, '[{"id": "bb14f104-4a8e-4c10-89b8-d3eaae03f97b", "type": "member"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 4, 77574690, NULL, NULL, '[{"id": "7ae47868-bdf2-4893-92b1-d04983f33a3f", "type": "member"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 5, 1503802592, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '74246196-cfd3-4b2b-a1be-6fad781a0985', '[{"id": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "type": "circle"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 6, 375193810, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '867315ce-4d2f-4cb8-b02a-67ef9af4961a', '[{"id": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "type": "circle"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 7, 502282948, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', 'cae2e3e2-0e74-4bf3-855c-d83b177287af', '[{"id": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "type": "circle"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 8, 1344635965, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', 'd6361425-c2d1-4149-9969-3593ebb07ab2', '[{"id": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "type": "circle"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 9, 1470583539, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '5c88ea10-e205-4d8f-b042-db6501b99b8e', '[{"id": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "type": "circle"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 10, 207506675, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '212674c8-7c4f-4121-a70f-50c5dc887b6e', '[{"id": "0ea46fd1-e3d0-4b83-8e3b-4d07e1f08ba3", "type": "vital"}, {"id": "ae8d7fca-22c9-5173-ae69-23f940bd675f", "type": "vital"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 11, 970957283, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', 'de3f58a1-c080-4842-bce8-b74ab459493f', '[{"id": "0ea46fd1-e3d0-4b83-8e3b-4d07e1f08ba3", "type": "vital"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 12, 627794801, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '89776e1f-299a-46e5-9b13-ba89851cdd83', '[{"id": "0ea46fd1-e3d0-4b83-8e3b-4d07e1f08ba3", "type": "vital"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 13, 1259557301, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', 'b5f2113e-2567-4653-bc84-0cf43b889891', '[{"id": "0ea46fd1-e3d0-4b83-8e3b-4d07e1f08ba3", "type": "vital"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 14, 1622827694, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '92986d1c-c0b5-4461-b623-97e89bada291', '[{"id": "fbad7009-9b1e-4d17-bf59-e98cd34a0f5f", "type": "note"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 15, 576255572, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '047fae46-27fd-4ec9-a88f-425c515e2656', '[{"id": "fbad7009-9b1e-4d17-bf59-e98cd34a0f5f", "type": "note"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 16, 688915369, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', 'edfdd7dc-b2cd-4742-ba4f-454f4d70113e', '[{"id": "fbad7009-9b1e-4d17-bf59-e98cd34a0f5f", "type": "note"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 17, 1274201119, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', 'bcee2f57-6216-40ee-8f93-24ba80145e46', '[{"id": "fbad7009-9b1e-4d17-bf59-e98cd34a0f5f", "type": "note"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 18, 1414019823, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '80a21b62-5144-4643-ab8e-c0f234babe2b', '[{"id": "0a3b1ca0-0e75-4313-946e-5205b44e9f3c", "type": "event"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 19, 999252644, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '681d3721-751f-40e2-bad3-9cffb230df5e', '[{"id": "0a3b1ca0-0e75-4313-946e-5205b44e9f3c", "type": "event"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 20, 1092202810, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '1617408f-008b-4c50-805d-ee3c327ca807', '[{"id": "0a3b1ca0-0e75-4313-946e-5205b44e9f3c", "type": "event"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 21, 1504479433, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', 'bb9e9120-5ff4-4d86-8d33-d8b68c1a241f', '[{"id": "0a3b1ca0-0e75-4313-946e-5205b44e9f3c", "type": "event"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 22, 831264404, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', 'f10fe979-1ae0-4027-bb94-e7d551d5e80c', '[{"id": "0a3b1ca0-0e75-4313-946e-5205b44e9f3c", "type": "event"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 23, 1214017460, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '27033c9b-56fe-4ecc-bff4-0fbc79344261', '[{"id": "0a3b1ca0-0e75-4313-946e-5205b44e9f3c", "type": "event"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 24, 608986276, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '680c724e-8734-4d63-8366-c23075dacb1b', '[{"id": "0a3b1ca0-0e75-4313-946e-5205b44e9f3c", "type": "event"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 25, 1012384027, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '46ccb4c8-af52-47be-bb7f-3c85ce04153e', '[{"id": "0a3b1ca0-0e75-4313-946e-5205b44e9f3c", "type": "event"}, {"id": "91ce01c4-18b5-5d70-8fd5-cad83c6cf7e4", "type": "event"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 26, 1852477363, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '131558e4-f865-4542-9102-6634fbbc0060', '[{"id": "0a3b1ca0-0e75-4313-946e-5205b44e9f3c", "type": "event"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 27, 277449705, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '0430f5f0-6f94-4d80-912e-b0e13cb98096', '[{"id": "0a3b1ca0-0e75-4313-946e-5205b44e9f3c", "type": "event"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 28, 876969617, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '6abb4cf7-aa41-49db-a0aa-6d398a11758d', '[{"id": "0a3b1ca0-0e75-4313-946e-5205b44e9f3c", "type": "event"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 29, 1154412723, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '2456262f-6a96-4fa5-b896-546c7a7f5e03', '[{"id": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "type": "calendarSettings"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 30, 1980002311, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '100eb340-c1b5-4506-945e-64107e018ad5', '[{"id": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "type": "calendarSettings"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 31, 1233183990, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', 'ef575258-96f1-4bc7-a7c5-7f8d5a853dfe', '[{"id": "869606ba-b296-481a-8ba0-76ed7e153dbc", "type": "medication"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 32, 1190863880, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '8f755876-2856-4285-8fcf-cc0b05e92074', '[{"id": "b29d4f1e-49dd-57ce-9004-ee6beb848a2f", "type": "doseEvent"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 33, 1820256692, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', 'da5b8eff-22dd-4403-af07-e5fce78b95cd', '[{"id": "b29d4f1e-49dd-57ce-9004-ee6beb848a2f", "type": "doseEvent"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 34, 1025726870, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '1931c3e6-8b7b-4087-90ba-e76202343fd4', '[{"id": "b29d4f1e-49dd-57ce-9004-ee6beb848a2f", "type": "doseEvent"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 35, 1352430703, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '2b58cbd5-a48f-4b7b-b65e-ad7299509a5f', '[{"id": "b29d4f1e-49dd-57ce-9004-ee6beb848a2f", "type": "doseEvent"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 36, 73643618, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '73e28bf4-497c-42d3-a850-bd79f58c710e', '[{"id": "a960b504-2374-53ca-81c6-20a9f8270ec0", "type": "doseEvent"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 37, 689539791, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '724e663e-245d-4ee0-89db-e88f1235eb07', '[{"id": "869606ba-b296-481a-8ba0-76ed7e153dbc", "type": "medication"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 38, 636296492, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '39c9ccf9-8e0d-4a93-b866-31fa753c4d58', '[{"id": "66b54fe4-4b40-45b0-a884-c3dfb15881fd", "type": "medication"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 39, 62566168, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '739241e2-83ac-4f7a-8504-8e27a7587ddb', '[{"id": "f8c0cf54-658c-4530-aff2-dabb46bcba73", "type": "doseEvent"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 40, 1150124518, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '350de0cf-31f7-4759-8716-a1a1040c2764', '[{"id": "66b54fe4-4b40-45b0-a884-c3dfb15881fd", "type": "medication"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 41, 1409413297, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '051ded5f-c66e-47e4-b75b-c67dd7beb007', '[{"id": "66b54fe4-4b40-45b0-a884-c3dfb15881fd", "type": "medication"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 42, 354322353, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', 'e55e5aa3-3123-44ac-bb43-aa55f082d586', '[{"id": "66b54fe4-4b40-45b0-a884-c3dfb15881fd", "type": "medication"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 43, 172328032, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', 'ef56e0fe-e60a-4355-92c8-bdf58c411da2', '[{"id": "bbb4d9cf-7a06-44a3-be05-9b5d07a1adfc", "type": "taskTemplate"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 44, 1265078117, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '99c12233-9fdd-494b-ad0c-5e693dd2f26c', '[{"id": "63ea6146-c14c-59e1-91ba-c97ab922aa85", "type": "taskInstance"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 45, 542959563, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '5854bd82-0358-4001-ad19-cc66d5561f59', '[{"id": "bbb4d9cf-7a06-44a3-be05-9b5d07a1adfc", "type": "taskTemplate"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 46, 353954361, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', 'cc98659d-e193-4c83-92fc-fa015339de17', '[{"id": "bbb4d9cf-7a06-44a3-be05-9b5d07a1adfc", "type": "taskTemplate"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 47, 522185854, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '4765c509-f871-44b5-88b6-84b875436674', '[{"id": "bbb4d9cf-7a06-44a3-be05-9b5d07a1adfc", "type": "taskTemplate"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 48, 87329992, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '6b9093d5-9ae8-478c-906c-68d31f492c66', '[{"id": "480f07b5-308c-447c-bbba-7952c425fc32", "type": "taskInstance"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 49, 1879022497, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '4048be69-eb86-4745-b44a-16044c433367', '[{"id": "480f07b5-308c-447c-bbba-7952c425fc32", "type": "taskInstance"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 50, 628705166, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '8465de86-60e0-476c-984b-949d4e6a2970', '[{"id": "480f07b5-308c-447c-bbba-7952c425fc32", "type": "taskInstance"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 51, 408782522, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '21b70305-fa17-405c-b555-9440c27be2eb', '[{"id": "480f07b5-308c-447c-bbba-7952c425fc32", "type": "taskInstance"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 52, 1227310796, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', 'e1204c6f-e1fe-4734-a61c-5ae63e63a33b', '[{"id": "0d17c46b-b3a5-4472-8155-d8b2be9254d3", "type": "caregiver"}, {"id": "0d17c46b-b3a5-4472-8155-d8b2be9254d3", "type": "caregiverProfile"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 54, 964272910, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '16c635df-00da-4cfa-9c73-77adf936f3a4', '[{"id": "6e0a9be5-6f5f-4ae0-aadc-8335110eaebc", "type": "caregiver"}, {"id": "6e0a9be5-6f5f-4ae0-aadc-8335110eaebc", "type": "caregiverProfile"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 55, 681291881, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', 'fde4ef4f-05dc-419c-84fc-b985fa9e08cb', '[{"id": "6e0a9be5-6f5f-4ae0-aadc-8335110eaebc", "type": "caregiver"}, {"id": "6e0a9be5-6f5f-4ae0-aadc-8335110eaebc", "type": "caregiverProfile"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 56, 2062240173, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '6fc5350b-bcd6-43f6-9ead-d8dd7acd4070', '[{"id": "d65b33dd-da6b-4768-9e81-07969a317717", "type": "shift"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 57, 1842104045, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', 'ce486fa5-5863-476e-9d6e-a22160e3030d', '[{"id": "d65b33dd-da6b-4768-9e81-07969a317717", "type": "shift"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 58, 564901359, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '4a2412fd-ef41-45ce-9c34-13b91be82528', '[{"id": "d65b33dd-da6b-4768-9e81-07969a317717", "type": "shift"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 59, 337010006, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', 'a4340c30-a52d-468f-8b25-7f272c696dc7', '[{"id": "d65b33dd-da6b-4768-9e81-07969a317717", "type": "shift"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 60, 2121985558, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '3d5fb572-751d-477d-9bb3-fe556d9810ef', '[{"id": "d65b33dd-da6b-4768-9e81-07969a317717", "type": "shift"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 61, 35922519, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '60045e82-6e0f-4586-9e39-48b9faede6b3', '[{"id": "f375483d-efdd-45a7-aa89-df4bb44f2fea", "type": "shift"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 62, 208026642, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', 'd7065366-f99b-44f0-8128-4bdc70f5d9de', '[{"id": "f375483d-efdd-45a7-aa89-df4bb44f2fea", "type": "shift"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 63, 234532662, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', 'c8e82187-03b8-4c97-aad0-7b8ec2616ce9', '[{"id": "f375483d-efdd-45a7-aa89-df4bb44f2fea", "type": "shift"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 64, 716413438, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '1adaf955-a986-434a-8a03-f7eb8a678b4c', '[{"id": "03ac9c50-b8a8-4b04-a64e-268730aa80da", "type": "expense"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 68, 791550820, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '12d107f6-bee7-4162-8f05-6f06a9c9dfaa', '[{"id": "3aa188f4-8fd2-4402-8794-ade2aaac986e", "type": "payslip"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 69, 417988105, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', 'c69a2e51-8c60-49a4-8061-3d2718e5f45a', '[{"id": "3aa188f4-8fd2-4402-8794-ade2aaac986e", "type": "payslip"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 70, 961262931, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '4ce5fa0c-a79a-403f-97d2-cb0660af3871', '[{"id": "1bffaaf7-9de4-51b5-94ca-e870e9b7ab7d", "type": "expense"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 71, 42163647, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '5acf73ea-f06a-47a2-8c57-38abbe5561cb', '[{"id": "f058142c-51be-4d2d-afc1-1d33c29e0f7f", "type": "expense"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 72, 1873084109, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', 'a5e7c5b6-957f-4984-8877-78ff75746264', '[{"id": "f058142c-51be-4d2d-afc1-1d33c29e0f7f", "type": "expense"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 53, 1766420081, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '04647fb6-acd1-4fe9-a67b-ad9434219d1b', '[{"id": "0d17c46b-b3a5-4472-8155-d8b2be9254d3", "type": "caregiver"}, {"id": "0d17c46b-b3a5-4472-8155-d8b2be9254d3", "type": "caregiverProfile"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 65, 881296285, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '0a409d0e-5064-41bc-bd63-74a0caa4f49a', '[{"id": "03ac9c50-b8a8-4b04-a64e-268730aa80da", "type": "expense"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 66, 1040267413, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', 'b677b27b-70b7-4873-998f-7a5382bc52b0', '[{"id": "03ac9c50-b8a8-4b04-a64e-268730aa80da", "type": "expense"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 67, 1541577769, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '7702b3ef-8c2e-4588-9a1f-df88fef3c9fb', '[{"id": "03ac9c50-b8a8-4b04-a64e-268730aa80da", "type": "expense"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 73, 1502415084, '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '97a3e4f0-95d0-4143-a911-ec0d42b4efa3', '[{"id": "7ae47868-bdf2-4893-92b1-d04983f33a3f", "type": "member"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 74, 1852306580, '757270f4-5234-40f7-9414-87a1ec81b2c7', 'ffd2ce68-3bb1-4c9d-ae5a-1a8427e2b608', '[{"id": "bcf424d3-2132-4170-995a-0b726046c9ed", "type": "expense"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 75, 570789368, '757270f4-5234-40f7-9414-87a1ec81b2c7', '551ebda2-595b-4584-a22f-9af2eb7ac320', '[{"id": "bcf424d3-2132-4170-995a-0b726046c9ed", "type": "expense"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 76, 1282313815, NULL, NULL, '[{"id": "a960b504-2374-53ca-81c6-20a9f8270ec0", "type": "doseEvent"}]', NULL),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 77, 597410863, NULL, NULL, '[{"id": "0d17c46b-b3a5-4472-8155-d8b2be9254d3", "type": "caregiver"}]', NULL);
INSERT INTO public.dose_checks VALUES
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', '2027-01-08 11:30:00+00');
INSERT INTO public.dose_events VALUES
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'doseEvent', 'b29d4f1e-49dd-57ce-9004-ee6beb848a2f', 35, '2027-01-07T10:30:00.000Z', false, '{"id": "b29d4f1e-49dd-57ce-9004-ee6beb848a2f", "date": "2027-01-07", "name": "Ramipril", "note": null, "time": "12:30", "marks": [{"id": "8f755876-2856-4285-8fcf-cc0b05e92074", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": "2027-01-07T10:00:00.000Z", "retractedBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6"}, {"id": "1931c3e6-8b7b-4087-90ba-e76202343fd4", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": "2027-01-07T10:00:00.000Z", "retractedBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6"}, {"id": "2b58cbd5-a48f-4b7b-b65e-ad7299509a5f", "note": null, "state": "given", "actedAt": "2027-01-07T09:50:00.000Z", "actedBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "doseText": "5 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": null, "retractedBy": null}], "state": "given", "actedAt": "2027-01-07T09:50:00.000Z", "actedBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "movedBy": null, "doseText": "5 mg", "isAlerted": false, "scheduledAt": "2027-01-07T10:30:00.000Z", "medicationId": "869606ba-b296-481a-8ba0-76ed7e153dbc"}'),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'doseEvent', 'f8c0cf54-658c-4530-aff2-dabb46bcba73', 39, '2027-01-07T10:00:00.000Z', false, '{"id": "f8c0cf54-658c-4530-aff2-dabb46bcba73", "date": "2027-01-07", "name": "Paracetamol", "note": null, "time": null, "marks": [{"id": "739241e2-83ac-4f7a-8504-8e27a7587ddb", "note": null, "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "doseText": "500 mg", "recordedAt": "2027-01-07T10:00:00.000Z", "retractedAt": null, "retractedBy": null}], "state": "given", "actedAt": "2027-01-07T10:00:00.000Z", "actedBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "movedBy": null, "doseText": "500 mg", "isAlerted": false, "scheduledAt": "2027-01-07T10:00:00.000Z", "medicationId": "66b54fe4-4b40-45b0-a884-c3dfb15881fd"}'),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'doseEvent', 'a960b504-2374-53ca-81c6-20a9f8270ec0', 76, '2027-01-07T19:00:00.000Z', false, '{"id": "a960b504-2374-53ca-81c6-20a9f8270ec0", "date": "2027-01-07", "name": "Ramipril", "note": null, "time": "20:00", "marks": [], "state": "missed", "actedAt": null, "actedBy": null, "movedBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "doseText": "10 mg", "isAlerted": true, "scheduledAt": "2027-01-07T19:00:00.000Z", "medicationId": "869606ba-b296-481a-8ba0-76ed7e153dbc"}');
INSERT INTO public.events VALUES
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'event', '91ce01c4-18b5-5d70-8fd5-cad83c6cf7e4', 25, '2027-01-15', false, '{"id": "91ce01c4-18b5-5d70-8fd5-cad83c6cf7e4", "end": "2027-01-12T14:00:00.000Z", "type": "treatment", "notes": null, "start": "2027-01-12T13:00:00.000Z", "title": "Physiotherapy", "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "isAllDay": false, "lastDate": "2027-01-15", "location": null, "timezone": "Asia/Jerusalem", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "firstDate": "2027-01-12", "overrides": {}, "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "anchorDate": "2027-01-07", "assigneeId": null, "recurrence": {"interval": 1, "weekdays": null, "frequency": "daily", "untilDate": "2027-01-15", "monthlyMode": null, "occurrenceCount": null}, "reminderMin": 30, "continuation": null, "repeatEndDate": "2027-01-15"}'),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'event', '0a3b1ca0-0e75-4313-946e-5205b44e9f3c', 28, '2027-01-11', false, '{"id": "0a3b1ca0-0e75-4313-946e-5205b44e9f3c", "end": "2027-01-07T14:00:00.000Z", "type": "treatment", "notes": "Bring the walker", "start": "2027-01-07T13:00:00.000Z", "title": "Physiotherapy", "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "isAllDay": false, "lastDate": "2027-01-11", "location": null, "timezone": "Asia/Jerusalem", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "firstDate": "2027-01-07", "overrides": {"2027-01-08": {"updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6"}, "2027-01-09": {"location": "Room 4", "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6"}, "2027-01-10": {"updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6"}}, "updatedAt": "2027-01-07T10:00:00.000Z", "updatedBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "anchorDate": "2027-01-07", "assigneeId": null, "recurrence": {"interval": 1, "weekdays": null, "frequency": "daily", "untilDate": "2027-01-11", "monthlyMode": null, "occurrenceCount": null}, "reminderMin": null, "continuation": {"id": "91ce01c4-18b5-5d70-8fd5-cad83c6cf7e4", "date": "2027-01-12"}, "repeatEndDate": "2027-01-11"}');
INSERT INTO public.expenses VALUES
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'expense', '03ac9c50-b8a8-4b04-a64e-268730aa80da', 67, '2027-01-07', false, '{"id": "03ac9c50-b8a8-4b04-a64e-268730aa80da", "date": "2027-01-07", "note": "Pharmacy", "amount": 604.9, "payerId": null, "category": "medical", "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "payslipId": null, "receiptPath": null}'),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'expense', '1bffaaf7-9de4-51b5-94ca-e870e9b7ab7d', 70, '2027-01-07', false, '{"id": "1bffaaf7-9de4-51b5-94ca-e870e9b7ab7d", "date": "2027-01-07", "note": null, "amount": 393.34, "payerId": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "category": "caregiver", "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "payslipId": "3aa188f4-8fd2-4402-8794-ade2aaac986e", "receiptPath": null}'),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'expense', 'f058142c-51be-4d2d-afc1-1d33c29e0f7f', 72, '2027-01-07', false, '{"id": "f058142c-51be-4d2d-afc1-1d33c29e0f7f", "date": "2027-01-07", "note": null, "amount": 100, "payerId": null, "category": "medical", "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "payslipId": null, "receiptPath": "aa08e764-c2d9-4d12-a60c-d78ba0cfb9b3.jpg"}'),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'expense', 'bcf424d3-2132-4170-995a-0b726046c9ed', 75, '2027-01-07', true, '{"id": "bcf424d3-2132-4170-995a-0b726046c9ed", "date": "2027-01-07", "note": null, "amount": 100, "payerId": null, "category": "medical", "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "currency": "ILS", "createdAt": "2027-01-07T10:00:00.000Z", "createdBy": "757270f4-5234-40f7-9414-87a1ec81b2c7", "payslipId": null, "receiptPath": null}');
INSERT INTO public.experts VALUES
	('b541e968-3995-4fcb-8a67-76730bf0d6f1', '{medical,nursing,legal,labor}');
INSERT INTO public.invites VALUES
	('PT6A2VA2', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'family', '2027-01-14 10:00:00.175+00', '673ac913-c1c7-46f1-a7b0-c9ac8c0ba7b5'),
	('YFQBC9FJ', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'caregiver', '2027-01-14 10:00:00.215+00', 'a4c3aca6-9194-4974-a3c3-8eb1389f01e8');
INSERT INTO public.kysely_migration VALUES
	('001-core', '2027-01-08T03:13:03.290Z'),
	('002-notifications', '2027-01-08T03:13:03.296Z'),
	('003-vitals', '2027-01-08T03:13:03.305Z'),
	('004-calendar', '2027-01-08T03:13:03.315Z'),
	('005-medications', '2027-01-08T03:13:03.333Z'),
	('006-tasks', '2027-01-08T03:13:03.345Z'),
	('007-notes', '2027-01-08T03:13:03.353Z'),
	('008-payroll', '2027-01-08T03:13:03.408Z'),
	('009-expenses', '2027-01-08T03:13:03.419Z'),
	('010-chat', '2027-01-08T03:13:03.433Z'),
	('011-members', '2027-01-08T03:13:03.436Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.medications VALUES
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'medication', '869606ba-b296-481a-8ba0-76ed7e153dbc', 37, NULL, false, '{"id": "869606ba-b296-481a-8ba0-76ed7e153dbc", "name": "Ramipril", "times": ["12:30", "20:00"], "active": true, "endDate": null, "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "doseText": "10 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "createdAt": "2027-01-07T10:00:00.000Z", "frequency": "daily", "revisions": [{"times": ["12:30", "20:00"], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "daily", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [], "previousLabels": [{"name": "Ramipril", "until": "2027-01-07T10:00:00.000Z", "doseText": "5 mg"}]}'),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'medication', '66b54fe4-4b40-45b0-a884-c3dfb15881fd', 42, NULL, false, '{"id": "66b54fe4-4b40-45b0-a884-c3dfb15881fd", "name": "Paracetamol", "times": [], "active": false, "endDate": null, "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "doseText": "500 mg", "changedAt": "2027-01-07T10:00:00.000Z", "changedBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "createdAt": "2027-01-07T10:00:00.000Z", "frequency": "asNeeded", "revisions": [{"times": [], "endDate": null, "timezone": "Asia/Jerusalem", "frequency": "asNeeded", "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "effectiveFrom": "2027-01-07"}], "startDate": "2027-01-07", "repeatDays": [], "intervalDays": null, "notifyOnMiss": true, "interruptions": [{"id": "350de0cf-31f7-4759-8716-a1a1040c2764", "from": "2027-01-07T10:00:00.000Z", "until": null, "byUser": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "status": "paused"}], "previousLabels": []}');
INSERT INTO public.members VALUES
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'member', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', 1, NULL, false, '{"id": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "role": "admin", "userId": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "joinedAt": "2027-01-07T10:00:00.143Z", "caregiverId": null, "displayName": "Dana Levi"}'),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'member', '757270f4-5234-40f7-9414-87a1ec81b2c7', 2, NULL, false, '{"id": "757270f4-5234-40f7-9414-87a1ec81b2c7", "role": "family", "userId": "757270f4-5234-40f7-9414-87a1ec81b2c7", "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "joinedAt": "2027-01-07T10:00:00.197Z", "caregiverId": null, "displayName": "Yossi Levi"}'),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'member', 'bb14f104-4a8e-4c10-89b8-d3eaae03f97b', 3, NULL, false, '{"id": "bb14f104-4a8e-4c10-89b8-d3eaae03f97b", "role": "caregiver", "userId": "bb14f104-4a8e-4c10-89b8-d3eaae03f97b", "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "joinedAt": "2027-01-07T10:00:00.261Z", "caregiverId": null, "displayName": "Maria Santos"}'),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'member', '7ae47868-bdf2-4893-92b1-d04983f33a3f', 73, NULL, true, '{"id": "7ae47868-bdf2-4893-92b1-d04983f33a3f", "role": "professional", "userId": "7ae47868-bdf2-4893-92b1-d04983f33a3f", "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "joinedAt": "2027-01-07T10:00:00.302Z", "caregiverId": null, "displayName": ""}');
INSERT INTO public.notes VALUES
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'note', 'fbad7009-9b1e-4d17-bf59-e98cd34a0f5f', 17, '2027-01-07T10:00:00.000Z', false, '{"id": "fbad7009-9b1e-4d17-bf59-e98cd34a0f5f", "kind": "handover", "text": "שלום مرحبا Привет 🌿 it''s \"quoted\"", "byRole": "admin", "byUser": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "editedAt": "2027-01-07T10:00:00.000Z", "editedBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "writtenAt": "2027-01-07T10:00:00.000Z"}');
INSERT INTO public.notifications VALUES
	('6aa8ccfb-98e8-4d71-9f38-5a271ae376b7', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'memberJoined', 'member-joined:757270f4-5234-40f7-9414-87a1ec81b2c7:2027-01-07T10:00:00.197Z', '757270f4-5234-40f7-9414-87a1ec81b2c7', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:00.197+00', NULL),
	('2313764c-80a0-4a79-8bd3-ff758c4d65f5', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'memberJoined', 'member-joined:bb14f104-4a8e-4c10-89b8-d3eaae03f97b:2027-01-07T10:00:00.261Z', 'bb14f104-4a8e-4c10-89b8-d3eaae03f97b', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:00.261+00', NULL),
	('34de00b7-01a2-4116-951c-8abd677ba373', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'memberJoined', 'member-joined:7ae47868-bdf2-4893-92b1-d04983f33a3f:2027-01-07T10:00:00.302Z', '7ae47868-bdf2-4893-92b1-d04983f33a3f', '{admin}', '/members', '{"ar": {"body": "التفاصيل في مارفا.", "title": "انضمام جديد إلى الدائرة"}, "en": {"body": "Open Marva to see who.", "title": "Someone joined the circle"}, "he": {"body": "הפרטים מחכים במרווה.", "title": "הצטרפות חדשה למעגל"}, "ru": {"body": "Подробности — в Марве.", "title": "В круге новый участник"}}', '2027-01-07 10:00:00.302+00', NULL),
	('d0f70ffd-c26b-48ca-9c02-162eff800cf6', 'bb14f104-4a8e-4c10-89b8-d3eaae03f97b', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'note', 'note:fbad7009-9b1e-4d17-bf59-e98cd34a0f5f', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '{admin,family,caregiver,professional}', '/notes/fbad7009-9b1e-4d17-bf59-e98cd34a0f5f', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('25fcc8b3-2954-444f-9a40-46e0e58036e1', '7ae47868-bdf2-4893-92b1-d04983f33a3f', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'note', 'note:fbad7009-9b1e-4d17-bf59-e98cd34a0f5f', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '{admin,family,caregiver,professional}', '/notes/fbad7009-9b1e-4d17-bf59-e98cd34a0f5f', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('90fcd6fe-d579-4500-ad3a-556881462008', '757270f4-5234-40f7-9414-87a1ec81b2c7', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'note', 'note:fbad7009-9b1e-4d17-bf59-e98cd34a0f5f', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '{admin,family,caregiver,professional}', '/notes/fbad7009-9b1e-4d17-bf59-e98cd34a0f5f', '{"ar": {"body": "يمكن قراءتها في مارفا.", "title": "أُضيفت ملاحظة جديدة"}, "en": {"body": "Open Marva to read it.", "title": "A new note was added"}, "he": {"body": "אפשר לקרוא אותה במרווה.", "title": "נוספה הערה חדשה"}, "ru": {"body": "Прочитайте её в Марве.", "title": "Появилась новая заметка"}}', '2027-01-07 10:00:00+00', NULL),
	('752114eb-be6a-4e82-88bf-7d3d29ceac9b', 'bb14f104-4a8e-4c10-89b8-d3eaae03f97b', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'medicationChanged', 'medication.changed:ef575258-96f1-4bc7-a7c5-7f8d5a853dfe', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('116d047a-367c-4e7b-ae78-a04a5044dcb2', '757270f4-5234-40f7-9414-87a1ec81b2c7', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'medicationChanged', 'medication.changed:ef575258-96f1-4bc7-a7c5-7f8d5a853dfe', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('1090e4c4-f83a-4997-a7e2-69291547e4c0', '757270f4-5234-40f7-9414-87a1ec81b2c7', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'doseMarked', 'dose.marked:2027-01-07T10:30:00.000Z:given:0:0', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "سُجِّل إعطاء جرعة الساعة 12:30.", "title": "أُعطيت جرعة"}, "en": {"body": "A dose for 12:30 was recorded as given.", "title": "Dose given"}, "he": {"body": "נרשם שניתנה מנה של 12:30.", "title": "מנה ניתנה"}, "ru": {"body": "Дано лекарство, назначенное на 12:30.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('eb8be2e7-5727-4dfe-a19e-f4f5b783bc3a', '757270f4-5234-40f7-9414-87a1ec81b2c7', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'doseUndone', 'dose.retracted:da5b8eff-22dd-4403-af07-e5fce78b95cd', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "أُلغي تسجيل إعطاء جرعة الساعة 12:30. يُرجى السؤال قبل إعطائها.", "title": "أُلغي تسجيل"}, "en": {"body": "A dose for 12:30 is no longer recorded as given. Ask before giving it.", "title": "A mark was undone"}, "he": {"body": "בוטל הסימון ״ניתנה״ למנה של 12:30. יש לברר לפני שנותנים.", "title": "סימון בוטל"}, "ru": {"body": "С приёма в 12:30 снята отметка «Дано». Уточните, прежде чем давать лекарство.", "title": "Отметка снята"}}', '2027-01-07 10:00:00+00', NULL),
	('ec334be3-4a2c-4d29-af3c-9327c965cf40', '757270f4-5234-40f7-9414-87a1ec81b2c7', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'doseMarked', 'dose.marked:2027-01-07T10:30:00.000Z:given:0:1', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "سُجِّل إعطاء جرعة الساعة 12:30.", "title": "أُعطيت جرعة"}, "en": {"body": "A dose for 12:30 was recorded as given.", "title": "Dose given"}, "he": {"body": "נרשם שניתנה מנה של 12:30.", "title": "מנה ניתנה"}, "ru": {"body": "Дано лекарство, назначенное на 12:30.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('ac356aad-b9d3-4c8d-a148-938ceacde4b5', 'bb14f104-4a8e-4c10-89b8-d3eaae03f97b', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'medicationChanged', 'medication.changed:724e663e-245d-4ee0-89db-e88f1235eb07', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '{admin,family,caregiver}', '/medications/869606ba-b296-481a-8ba0-76ed7e153dbc', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "عُدّل دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication changed"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "שינוי בתרופה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Назначение изменено"}}', '2027-01-07 10:00:00+00', NULL),
	('c554172e-8323-447f-bcaa-89baea736de7', '757270f4-5234-40f7-9414-87a1ec81b2c7', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'medicationChanged', 'medication.changed:724e663e-245d-4ee0-89db-e88f1235eb07', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '{admin,family,caregiver}', '/medications/869606ba-b296-481a-8ba0-76ed7e153dbc', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "عُدّل دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication changed"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "שינוי בתרופה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Назначение изменено"}}', '2027-01-07 10:00:00+00', NULL),
	('558b0429-5d82-4583-bd02-77ad258d8dfc', 'bb14f104-4a8e-4c10-89b8-d3eaae03f97b', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'medicationChanged', 'medication.changed:39c9ccf9-8e0d-4a93-b866-31fa753c4d58', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('09165da3-c90c-45df-bd53-b8b8dce3cdb2', '757270f4-5234-40f7-9414-87a1ec81b2c7', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'medicationChanged', 'medication.changed:39c9ccf9-8e0d-4a93-b866-31fa753c4d58', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('9247fe7e-154c-4490-bea3-07c525e75436', '757270f4-5234-40f7-9414-87a1ec81b2c7', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'doseMarked', 'dose.marked:f8c0cf54-658c-4530-aff2-dabb46bcba73', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "أُعطيت جرعة عند الحاجة الساعة 12:00.", "title": "أُعطيت جرعة"}, "en": {"body": "An as-needed dose was given at 12:00.", "title": "Dose given"}, "he": {"body": "מנה לפי הצורך ניתנה ב־12:00.", "title": "מנה ניתנה"}, "ru": {"body": "Лекарство по необходимости дано в 12:00.", "title": "Лекарство дано"}}', '2027-01-07 10:00:00+00', NULL),
	('a3303b12-c7a2-4898-9bbf-e02cf26c880a', 'bb14f104-4a8e-4c10-89b8-d3eaae03f97b', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'medicationChanged', 'medication.changed:350de0cf-31f7-4759-8716-a1a1040c2764', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "أُوقف علاج مؤقتًا"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication paused"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "טיפול תרופתי הושהה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Приём поставлен на паузу"}}', '2027-01-07 10:00:00+00', NULL),
	('b852ca19-a977-4941-ab56-45df62041502', '757270f4-5234-40f7-9414-87a1ec81b2c7', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'medicationChanged', 'medication.changed:350de0cf-31f7-4759-8716-a1a1040c2764', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "أُوقف علاج مؤقتًا"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication paused"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "טיפול תרופתי הושהה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Приём поставлен на паузу"}}', '2027-01-07 10:00:00+00', NULL),
	('e5edbe2c-c0e7-4c8b-bce2-f332bf099ba0', 'b541e968-3995-4fcb-8a67-76730bf0d6f1', NULL, 'chatReply', 'chatReply/b582ee9c-5240-4427-91be-f95bc87f9e76/33c31bc9-78d1-4d82-869f-578696cd6eb4', NULL, NULL, '/console/b582ee9c-5240-4427-91be-f95bc87f9e76', '{"ar": {"body": "هناك سؤال بانتظار الرد.", "title": "رسالة جديدة"}, "en": {"body": "Open the console to answer.", "title": "New message"}, "he": {"body": "שאלה ממתינה למענה.", "title": "הודעה חדשה"}, "ru": {"body": "Вопрос ждёт ответа.", "title": "Новое сообщение"}}', '2027-01-07 10:00:00+00', NULL),
	('d8ade09c-c708-4555-9e97-3ed493dc4dbe', 'bb14f104-4a8e-4c10-89b8-d3eaae03f97b', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'medicationChanged', 'medication.changed:051ded5f-c66e-47e4-b75b-c67dd7beb007', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "حُذف دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication deleted"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תרופה נמחקה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Лекарство удалено"}}', '2027-01-07 10:00:00+00', NULL),
	('f287b7c9-b92e-4858-9c1a-82728d5082c3', '757270f4-5234-40f7-9414-87a1ec81b2c7', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'medicationChanged', 'medication.changed:051ded5f-c66e-47e4-b75b-c67dd7beb007', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "حُذف دواء"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication deleted"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תרופה נמחקה"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Лекарство удалено"}}', '2027-01-07 10:00:00+00', NULL),
	('893fe4d8-4001-4d43-9a7f-5a5f8e6590f1', 'bb14f104-4a8e-4c10-89b8-d3eaae03f97b', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'medicationChanged', 'medication.changed:e55e5aa3-3123-44ac-bb43-aa55f082d586', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('d5a1332e-eee9-474c-b697-ca370d83733a', '757270f4-5234-40f7-9414-87a1ec81b2c7', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'medicationChanged', 'medication.changed:e55e5aa3-3123-44ac-bb43-aa55f082d586', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '{admin,family,caregiver}', '/medications', '{"ar": {"body": "يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.", "title": "إضافة إلى قائمة الأدوية"}, "en": {"body": "Check the list and the pillbox before the next dose.", "title": "Medication added"}, "he": {"body": "יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.", "title": "תוספת לרשימת התרופות"}, "ru": {"body": "Перед следующим приёмом сверьте список и таблетницу.", "title": "Новое в списке лекарств"}}', '2027-01-07 10:00:00+00', NULL),
	('7818e8f5-7453-489c-ab48-91ba1c2b58ea', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', NULL, 'chatReply', 'chatReply/b582ee9c-5240-4427-91be-f95bc87f9e76/80861eea-caa4-4e67-8220-b6fb79fc6456', NULL, NULL, '/chat/b582ee9c-5240-4427-91be-f95bc87f9e76', '{"ar": {"body": "الردّ بانتظارك في محادثة الاستشارة.", "title": "وصل ردّ على سؤالك"}, "en": {"body": "Open the conversation to read the answer.", "title": "The expert replied"}, "he": {"body": "התשובה מחכה בשיחת הייעוץ.", "title": "התקבלה תשובה לשאלה שלך"}, "ru": {"body": "Откройте консультацию, чтобы прочитать ответ.", "title": "Ответ эксперта"}}', '2027-01-07 10:00:00+00', NULL),
	('1eba30fe-0980-43fb-9437-3f89f0aa0d47', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'missedDose', 'dose.missed:1c07ef3c-0f0c-5861-97c2-0f4a520d045f', NULL, '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "لم تُسجَّل جرعة الساعة 21:00 (7 كانون الثاني). يُرجى السؤال قبل إعطائها.", "title": "جرعة فائتة"}, "en": {"body": "A dose due at 21:00 (7 January) was not recorded. Ask before giving it.", "title": "Missed dose"}, "he": {"body": "מנה של 21:00 (7 בינואר) לא נרשמה. יש לברר לפני שנותנים.", "title": "מנה הוחמצה"}, "ru": {"body": "Приём в 21:00 (7 января) не отмечен. Уточните, прежде чем давать лекарство.", "title": "Приём не отмечен"}}', '2027-01-08 10:00:00+00', NULL),
	('7121b9bf-2de3-4852-a989-789fbe2360c1', '757270f4-5234-40f7-9414-87a1ec81b2c7', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'missedDose', 'dose.missed:1c07ef3c-0f0c-5861-97c2-0f4a520d045f', NULL, '{admin,family}', '/today?date=2027-01-07', '{"ar": {"body": "لم تُسجَّل جرعة الساعة 21:00 (7 كانون الثاني). يُرجى السؤال قبل إعطائها.", "title": "جرعة فائتة"}, "en": {"body": "A dose due at 21:00 (7 January) was not recorded. Ask before giving it.", "title": "Missed dose"}, "he": {"body": "מנה של 21:00 (7 בינואר) לא נרשמה. יש לברר לפני שנותנים.", "title": "מנה הוחמצה"}, "ru": {"body": "Приём в 21:00 (7 января) не отмечен. Уточните, прежде чем давать лекарство.", "title": "Приём не отмечен"}}', '2027-01-08 10:00:00+00', NULL),
	('48665109-904f-49a5-9954-1e9bb531243c', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'documentExpiry', 'document-expiry:0d17c46b-b3a5-4472-8155-d8b2be9254d3:visa:2027-02-06:60', NULL, '{admin}', '/caregivers/0d17c46b-b3a5-4472-8155-d8b2be9254d3', '{"ar": {"body": "يمكن معرفة ما يلزم تجديده في مارفا.", "title": "وثيقة لمقدّم/ة الرعاية تنتهي صلاحيتها قريبًا"}, "en": {"body": "Open Marva to see which one to renew.", "title": "A caregiver’s document expires soon"}, "he": {"body": "במרווה אפשר לראות מה צריך לחדש.", "title": "מסמך של המטפל/ת עומד לפוג"}, "ru": {"body": "Откройте Марву и посмотрите, что продлить.", "title": "Скоро истекает срок документа сиделки"}}', '2027-01-08 10:00:00+00', NULL);
INSERT INTO public.payslips VALUES
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'payslip', '3aa188f4-8fd2-4402-8794-ade2aaac986e', 69, NULL, false, '{"id": "3aa188f4-8fd2-4402-8794-ade2aaac986e", "net": 330.85, "gross": 367.61, "hours": {"holiday": 0, "regular": 10.5, "restDay": 0}, "lines": [{"kind": "regular", "rate": 35.01, "unit": "minute", "amount": 367.61, "quantity": 630}], "month": "2027-01", "state": "final", "terms": {"payType": "hourly", "baseRate": 35.01, "holidayRate": 80, "premiumUnit": "hour", "restDayRate": 60, "restWeekday": 6, "setAsidePct": null, "employerSsPct": 7, "employeeDeductPct": 10}, "basePay": null, "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "setAside": 0, "workTime": {"minutes": {"holiday": 0, "regular": 630, "restDay": 0}, "leaveDays": 0, "premiumDays": null}, "amountDue": 280.85, "createdAt": "2027-01-07T10:00:00.000Z", "totalCost": 393.34, "employerSs": 25.73, "adjustments": [{"id": "0579f0ba-2efc-5ab5-9548-f12434d53ede", "kind": "advance", "label": "Advance", "amount": 50}], "caregiverId": "0d17c46b-b3a5-4472-8155-d8b2be9254d3", "finalizedAt": "2027-01-07T10:00:00.000Z", "finalizedBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "patientName": "Rivka Levi", "leaveBalance": 13, "supersedesId": null, "caregiverName": "Maria Santos", "employeeDeduct": 36.76}');
INSERT INTO public.purchases VALUES
	('0d398ca0-8c8a-46bb-953a-b02c36dc1fdf', 'expert_conversation', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '2027-01-07 10:00:00+00');
INSERT INTO public.rate_limits VALUES
	('create-circle:40d62e59-5586-410f-b0e6-ad5b51d70eb6', 1, 1799381583598),
	('join-by-user:757270f4-5234-40f7-9414-87a1ec81b2c7', 0, 1799378883651),
	('join-by-user:bb14f104-4a8e-4c10-89b8-d3eaae03f97b', 0, 1799378883715),
	('join-by-address:127.0.0.1', 0, 1799378883652),
	('join-by-user:7ae47868-bdf2-4893-92b1-d04983f33a3f', 0, 1799378883756),
	('receipt-upload:40d62e59-5586-410f-b0e6-ad5b51d70eb6', 1, 1799378585303),
	('sign-in:127.0.0.1', 0, 1799378043563);
INSERT INTO public.receipt_files VALUES
	('aa08e764-c2d9-4d12-a60c-d78ba0cfb9b3.jpg', '1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'f058142c-51be-4d2d-afc1-1d33c29e0f7f', NULL);
INSERT INTO public.sessions VALUES
	('d919b4c3-e809-423d-949b-97f16842268b', '40d62e59-5586-410f-b0e6-ad5b51d70eb6', '2027-02-06 10:00:00.133+00'),
	('3c4861ff-4224-43de-9237-809e6f220a4c', '757270f4-5234-40f7-9414-87a1ec81b2c7', '2027-02-06 10:00:00.19+00'),
	('12c0f800-0d8d-4506-baf4-94bb1a3128a0', 'bb14f104-4a8e-4c10-89b8-d3eaae03f97b', '2027-02-06 10:00:00.251+00'),
	('a5561724-b4d9-43c2-bbc8-59aa78ff63fc', '7ae47868-bdf2-4893-92b1-d04983f33a3f', '2027-02-06 10:00:00.291+00'),
	('27ae0618-d889-47af-b2a9-bb8297d56868', 'b541e968-3995-4fcb-8a67-76730bf0d6f1', '2027-02-06 10:00:00+00');
INSERT INTO public.shifts VALUES
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'shift', 'd65b33dd-da6b-4768-9e81-07969a317717', 60, '2027-01-06T23:00:00.000Z', false, '{"id": "d65b33dd-da6b-4768-9e81-07969a317717", "end": "2027-01-07T06:30:00.000Z", "kind": "regular", "note": null, "start": "2027-01-06T23:00:00.000Z", "state": "approved", "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "loggedAt": "2027-01-07T10:00:00.000Z", "loggedBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "revision": 1, "leaveDates": [], "reviewedAt": "2027-01-07T10:00:00.000Z", "reviewedBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "caregiverId": "0d17c46b-b3a5-4472-8155-d8b2be9254d3"}'),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'shift', 'f375483d-efdd-45a7-aa89-df4bb44f2fea', 63, '2027-01-07T07:00:00.000Z', false, '{"id": "f375483d-efdd-45a7-aa89-df4bb44f2fea", "end": "2027-01-07T10:00:00.000Z", "kind": "regular", "note": null, "start": "2027-01-07T07:00:00.000Z", "state": "approved", "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "loggedAt": "2027-01-07T10:00:00.000Z", "loggedBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "revision": 2, "leaveDates": [], "reviewedAt": "2027-01-07T10:00:00.000Z", "reviewedBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "caregiverId": "0d17c46b-b3a5-4472-8155-d8b2be9254d3"}');
INSERT INTO public.task_instances VALUES
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'taskInstance', '63ea6146-c14c-59e1-91ba-c97ab922aa85', 44, '2027-01-07', false, '{"id": "63ea6146-c14c-59e1-91ba-c97ab922aa85", "date": "2027-01-07", "note": null, "time": null, "state": "done", "title": "Walk", "doneAt": "2027-01-07T10:00:00.000Z", "doneBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "createdBy": null, "assigneeId": null, "templateId": "bbb4d9cf-7a06-44a3-be05-9b5d07a1adfc"}'),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'taskInstance', '480f07b5-308c-447c-bbba-7952c425fc32', 51, '2027-01-07', false, '{"id": "480f07b5-308c-447c-bbba-7952c425fc32", "date": "2027-01-07", "note": null, "time": null, "state": "open", "title": "Buy gloves", "doneAt": null, "doneBy": null, "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "createdBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "assigneeId": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "templateId": null}');
INSERT INTO public.task_templates VALUES
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'taskTemplate', 'bbb4d9cf-7a06-44a3-be05-9b5d07a1adfc', 47, NULL, false, '{"id": "bbb4d9cf-7a06-44a3-be05-9b5d07a1adfc", "time": "17:00", "title": "Walk", "active": true, "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "assigneeId": null, "repeatDays": [0, 1, 2, 3, 4, 5, 6], "effectiveFrom": "2027-01-08", "previousRevisions": [{"time": null, "title": "Walk", "active": true, "assigneeId": null, "repeatDays": [0, 1, 2, 3, 4, 5, 6], "effectiveFrom": "2027-01-07"}]}');
INSERT INTO public.users VALUES
	('40d62e59-5586-410f-b0e6-ad5b51d70eb6', 'google:1378c18b-644f-4c7b-93e2-2874ee631f1a', 'Dana Levi', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.105+00'),
	('757270f4-5234-40f7-9414-87a1ec81b2c7', 'google:05add306-696d-406b-980a-6f79e6b6c99e', 'Yossi Levi', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.187+00'),
	('bb14f104-4a8e-4c10-89b8-d3eaae03f97b', 'google:f38e7c09-1dbe-4239-9f47-0c4ecb1032b8', 'Maria Santos', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.24+00'),
	('7ae47868-bdf2-4893-92b1-d04983f33a3f', 'google:334b5992-a26c-48ac-889c-aaa14d368f50', 'Samira Haddad', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00.288+00'),
	('b541e968-3995-4fcb-8a67-76730bf0d6f1', 'google:5f5ead2a-3a38-4114-aacc-d9bd5007e49f', 'Yael Mor', 'en', 0, '{}', NULL, NULL, '2027-01-07 10:00:00+00');
INSERT INTO public.vital_readings VALUES
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'vital', 'ae8d7fca-22c9-5173-ae69-23f940bd675f', 10, '2027-01-07T10:00:00.000Z', false, '{"id": "ae8d7fca-22c9-5173-ae69-23f940bd675f", "note": null, "type": "pulse", "unit": "bpm", "byUser": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "value1": 71, "value2": null, "takenAt": "2027-01-07T10:00:00.000Z", "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "correctedAt": null, "correctedBy": null, "mealContext": null}'),
	('1860df8a-b5dd-40e9-ad65-e4672ccf2767', 'vital', '0ea46fd1-e3d0-4b83-8e3b-4d07e1f08ba3', 13, '2027-01-07T10:00:00.000Z', false, '{"id": "0ea46fd1-e3d0-4b83-8e3b-4d07e1f08ba3", "note": null, "type": "bp", "unit": "mmHg", "byUser": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "value1": 131, "value2": 84, "takenAt": "2027-01-07T10:00:00.000Z", "circleId": "1860df8a-b5dd-40e9-ad65-e4672ccf2767", "correctedAt": "2027-01-07T10:00:00.000Z", "correctedBy": "40d62e59-5586-410f-b0e6-ad5b51d70eb6", "mealContext": null}');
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
