CREATE TYPE "public"."application_status" AS ENUM('draft', 'submitted', 'under_review', 'offered', 'accepted', 'declined_by_user', 'rejected', 'disbursed', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."document_kind" AS ENUM('id_front', 'id_back', 'payslip', 'business_reg', 'work_pass', 'other');--> statement-breakpoint
CREATE TYPE "public"."appointment_purpose" AS ENUM('consultation', 'document_signing', 'disbursement', 'repayment_query');--> statement-breakpoint
CREATE TYPE "public"."appointment_status" AS ENUM('booked', 'cancelled', 'completed', 'no_show');--> statement-breakpoint
CREATE TYPE "public"."failure_kind" AS ENUM('declined', 'cancelled', 'rejected', 'reversed', 'waived', 'superseded');--> statement-breakpoint
CREATE TYPE "public"."fee_kind" AS ENUM('late', 'early');--> statement-breakpoint
CREATE TYPE "public"."loan_status" AS ENUM('active', 'overdue', 'settled', 'closed');--> statement-breakpoint
CREATE TYPE "public"."payment_method" AS ENUM('wallet', 'bank_transfer', 'cash', 'other');--> statement-breakpoint
CREATE TYPE "public"."payment_option" AS ENUM('next_instalment', 'overdue_total', 'custom', 'full_settlement');--> statement-breakpoint
CREATE TYPE "public"."transaction_status" AS ENUM('pending', 'succeeded', 'failed');--> statement-breakpoint
CREATE TYPE "public"."transaction_type" AS ENUM('disbursement', 'payment', 'fee', 'refund');--> statement-breakpoint
CREATE TYPE "public"."loan_type" AS ENUM('personal', 'business', 'foreigner', 'payday');--> statement-breakpoint
CREATE TYPE "public"."tenure_unit" AS ENUM('month', 'week');--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "deletion_requests_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"requested_at" timestamp with time zone NOT NULL,
	"completed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_codes_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"email_hmac" text NOT NULL,
	"code_hmac" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"is_used" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "token_pairs" (
	"access_hash" text PRIMARY KEY NOT NULL,
	"refresh_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"generation" integer NOT NULL,
	"issued_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"encrypted_profile" text,
	"has_signed_in" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "applications_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"loan_type" "loan_type" NOT NULL,
	"amount" bigint NOT NULL,
	"tenure" integer NOT NULL,
	"tenure_unit" "tenure_unit" NOT NULL,
	"purpose" text NOT NULL,
	"status" "application_status" DEFAULT 'draft' NOT NULL,
	"history" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"encrypted_profile" text,
	"submitted_at" timestamp with time zone,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "documents_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"application_id" uuid NOT NULL,
	"kind" "document_kind" NOT NULL,
	"upload_hmac" text NOT NULL,
	"encrypted_image" "bytea" NOT NULL,
	"size_bytes" integer NOT NULL,
	"uploaded_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "offers_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"application_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"tenure" integer NOT NULL,
	"tenure_unit" "tenure_unit" NOT NULL,
	"agreed_rate" integer NOT NULL,
	"annual_rate" integer NOT NULL,
	"late_fee" bigint NOT NULL,
	"early_fee_pct" integer NOT NULL,
	"early_fee_free_days" integer NOT NULL,
	CONSTRAINT "offers_rate_cap" CHECK ("offers"."annual_rate" = least("offers"."agreed_rate", 3600))
);
--> statement-breakpoint
CREATE TABLE "appointments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "appointments_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"purpose" "appointment_purpose" NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"status" "appointment_status" DEFAULT 'booked' NOT NULL,
	"note" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "opening_hours" (
	"singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"hours" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "loans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "loans_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"application_id" uuid,
	"loan_type" "loan_type" NOT NULL,
	"principal" bigint NOT NULL,
	"tenure" integer NOT NULL,
	"tenure_unit" "tenure_unit" NOT NULL,
	"agreed_rate" integer NOT NULL,
	"annual_rate" integer NOT NULL,
	"late_fee" bigint NOT NULL,
	"early_fee_pct" integer NOT NULL,
	"early_fee_free_days" integer NOT NULL,
	"start_date" date NOT NULL,
	"disbursed_at" timestamp with time zone NOT NULL,
	"closed_on" date,
	"close_reason" text,
	"status" "loan_status" DEFAULT 'active' NOT NULL,
	"stale_on" date,
	"ended_on" date,
	CONSTRAINT "loans_rate_cap" CHECK ("loans"."annual_rate" = least("loans"."agreed_rate", 3600))
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "transactions_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"loan_id" uuid NOT NULL,
	"type" "transaction_type" NOT NULL,
	"status" "transaction_status" NOT NULL,
	"amount" bigint NOT NULL,
	"method" "payment_method" NOT NULL,
	"reference" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"paid_at" timestamp with time zone,
	"option" "payment_option",
	"requested_amount" bigint,
	"pay_by" date,
	"fee_kind" "fee_kind",
	"instalment_seq" integer,
	"failure_kind" "failure_kind",
	"reason" text,
	CONSTRAINT "transactions_positive_amount" CHECK (amount > 0),
	CONSTRAINT "transactions_failure_has_kind" CHECK ((status = 'failed') = (failure_kind is not null)),
	CONSTRAINT "transactions_payment_is_complete" CHECK (type <> 'payment' or (option is not null and (status <> 'succeeded' or paid_at is not null)))
);
--> statement-breakpoint
CREATE TABLE "audit_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "audit_records_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"action" text NOT NULL,
	"path" text NOT NULL,
	"resource_id" uuid,
	"ip_address" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "data_key" (
	"singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"fingerprint" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"caller_id" text NOT NULL,
	"key" text NOT NULL,
	"request_hmac" text NOT NULL,
	"resource_id" uuid NOT NULL,
	CONSTRAINT "idempotency_keys_caller_id_key_pk" PRIMARY KEY("caller_id","key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "token_pairs" ADD CONSTRAINT "token_pairs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loans" ADD CONSTRAINT "loans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loans" ADD CONSTRAINT "loans_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_loan_id_loans_id_fk" FOREIGN KEY ("loan_id") REFERENCES "public"."loans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "deletion_requests_one_per_user" ON "deletion_requests" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "deletion_requests_by_time" ON "deletion_requests" USING btree ("requested_at","ordinal");--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_email" ON "sign_in_codes" USING btree ("email_hmac");--> statement-breakpoint
CREATE UNIQUE INDEX "token_pairs_by_refresh_hash" ON "token_pairs" USING btree ("refresh_hash");--> statement-breakpoint
CREATE INDEX "token_pairs_by_user" ON "token_pairs" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_one_account_per_email" ON "users" USING btree ("email") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "applications_by_user" ON "applications" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "applications_by_time" ON "applications" USING btree ("submitted_at","ordinal");--> statement-breakpoint
CREATE INDEX "applications_by_status" ON "applications" USING btree ("status","submitted_at","ordinal");--> statement-breakpoint
CREATE INDEX "documents_by_application" ON "documents" USING btree ("application_id");--> statement-breakpoint
CREATE INDEX "offers_by_application" ON "offers" USING btree ("application_id");--> statement-breakpoint
CREATE UNIQUE INDEX "appointments_one_per_slot" ON "appointments" USING btree ("start_at") WHERE status <> 'cancelled';--> statement-breakpoint
CREATE INDEX "appointments_by_user" ON "appointments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "appointments_by_time" ON "appointments" USING btree ("start_at","ordinal");--> statement-breakpoint
CREATE UNIQUE INDEX "loans_one_per_application" ON "loans" USING btree ("application_id");--> statement-breakpoint
CREATE INDEX "loans_by_user" ON "loans" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "loans_by_time" ON "loans" USING btree ("disbursed_at","ordinal");--> statement-breakpoint
CREATE INDEX "loans_by_status" ON "loans" USING btree ("status","disbursed_at","ordinal");--> statement-breakpoint
CREATE INDEX "loans_by_stale_date" ON "loans" USING btree ("stale_on");--> statement-breakpoint
CREATE UNIQUE INDEX "transactions_one_pending_per_loan" ON "transactions" USING btree ("loan_id") WHERE status = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "transactions_one_fee_per_instalment" ON "transactions" USING btree ("loan_id","instalment_seq") WHERE type = 'fee' and status = 'succeeded';--> statement-breakpoint
CREATE UNIQUE INDEX "transactions_by_reference" ON "transactions" USING btree ("reference");--> statement-breakpoint
CREATE INDEX "transactions_by_loan" ON "transactions" USING btree ("loan_id","ordinal");--> statement-breakpoint
CREATE INDEX "transactions_by_user" ON "transactions" USING btree ("user_id","created_at","ordinal");--> statement-breakpoint
CREATE INDEX "transactions_by_time" ON "transactions" USING btree ("created_at","ordinal");--> statement-breakpoint
CREATE INDEX "transactions_by_type" ON "transactions" USING btree ("type","created_at","ordinal") WHERE type <> 'payment';--> statement-breakpoint
CREATE INDEX "transactions_by_status" ON "transactions" USING btree ("status","created_at","ordinal") WHERE status <> 'succeeded';