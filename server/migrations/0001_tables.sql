CREATE TABLE "account_events" (
	"id" uuid PRIMARY KEY DEFAULT app.new_id() NOT NULL,
	"account_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"reason" text,
	"from" text,
	"to" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "account_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT app.new_id() NOT NULL,
	"role" text DEFAULT 'dealer' NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"email" text NOT NULL,
	"email_confirmed" boolean DEFAULT false NOT NULL,
	"language" text DEFAULT 'ko' NOT NULL,
	"name" text NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"dealership" text DEFAULT '' NOT NULL,
	"brand_affiliation" text DEFAULT '' NOT NULL,
	"specialty_brands" text[] DEFAULT '{}' NOT NULL,
	"intro" text DEFAULT '' NOT NULL,
	"photo_id" uuid,
	"id_card_id" uuid,
	"id_card_hash" text,
	"revision" integer DEFAULT 0 NOT NULL,
	"earlier_application" jsonb,
	"reject_reason" text,
	"suspend_reason" text,
	"push_opt_in" jsonb DEFAULT '{"newRequest":true,"selection":true}'::jsonb NOT NULL,
	"mail_matching_requests" boolean DEFAULT false NOT NULL,
	"search_text" text GENERATED ALWAYS AS (translate(lower(normalize(name || chr(10) || dealership || chr(10) || email || chr(10) || phone, nfkc)), ' -', '')) STORED,
	"consented_at" timestamp (3) with time zone,
	"submitted_at" timestamp (3) with time zone,
	"first_approved_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "accounts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "suspension_marks" (
	"hash" text PRIMARY KEY NOT NULL,
	"salt" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "suspension_marks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"actor_id" uuid,
	"action" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "audit_log" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bids" (
	"id" uuid PRIMARY KEY DEFAULT app.new_id() NOT NULL,
	"request_id" uuid NOT NULL,
	"dealer_id" uuid NOT NULL,
	"submitted_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"residual_value" bigint NOT NULL,
	"residual_pct" double precision NOT NULL,
	"discount" bigint NOT NULL,
	"monthly_payment" integer NOT NULL,
	"term_months" integer NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"status" text DEFAULT 'submitted' NOT NULL,
	"residual_unit" text NOT NULL,
	"rank" integer,
	"rank_of" integer,
	"services" jsonb NOT NULL,
	"comment" text NOT NULL,
	CONSTRAINT "bids_one_per_dealer" UNIQUE("request_id","dealer_id")
);
--> statement-breakpoint
ALTER TABLE "bids" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "templates" (
	"id" uuid PRIMARY KEY DEFAULT app.new_id() NOT NULL,
	"dealer_id" uuid NOT NULL,
	"name" text NOT NULL,
	"product_type" text,
	"monthly_payment" integer,
	"residual_value" bigint,
	"residual_pct" double precision,
	"discount" bigint,
	"term_months" integer,
	"services" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"comment" text DEFAULT '' NOT NULL,
	"quoted_for" jsonb,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "templates" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "attempts" (
	"id" uuid PRIMARY KEY DEFAULT app.new_id() NOT NULL,
	"key" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "attempts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "codes" (
	"id" uuid PRIMARY KEY DEFAULT app.new_id() NOT NULL,
	"key" text NOT NULL,
	"use" text NOT NULL,
	"account_id" uuid,
	"hash" text,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "codes_key_unique" UNIQUE("key")
);
--> statement-breakpoint
ALTER TABLE "codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "known_networks" (
	"key" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "known_networks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "passwords" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"hash" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "passwords" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "deals" (
	"id" uuid PRIMARY KEY DEFAULT app.new_id() NOT NULL,
	"bid_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"dealer_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"stage_changed_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"stage" text DEFAULT 'consultation' NOT NULL,
	"customer_name" text,
	"customer_phone" text,
	"customer_initial" text NOT NULL,
	"customer_search_text" text NOT NULL,
	"consult_notes" text DEFAULT '' NOT NULL,
	"contract_date" date,
	"delivery_date" date,
	"delivery_date_accepted" boolean DEFAULT false NOT NULL,
	"follow_up_date" date,
	"checklist" jsonb NOT NULL,
	"cancel_reason" text,
	"cancelled_by" text,
	"touched_at" timestamp (3) with time zone,
	CONSTRAINT "deals_one_per_request" UNIQUE("request_id")
);
--> statement-breakpoint
ALTER TABLE "deals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "timeline_entries" (
	"id" uuid PRIMARY KEY DEFAULT app.new_id() NOT NULL,
	"deal_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"text" text DEFAULT '' NOT NULL,
	"from" text,
	"to" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "timeline_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT app.new_id() NOT NULL,
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"content_hash" text NOT NULL,
	"deal_id" uuid,
	"attached_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "media" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT app.new_id() NOT NULL,
	"account_id" uuid NOT NULL,
	"type" text NOT NULL,
	"result" text NOT NULL,
	"request_id" uuid,
	"deal_id" uuid,
	"brand" text,
	"model" text,
	"reason" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "notifications" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "request_digests" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"sent_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"covered_until" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "request_digests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "partners" (
	"id" uuid PRIMARY KEY DEFAULT app.new_id() NOT NULL,
	"name" text NOT NULL,
	"key_hash" text,
	"webhook_url" text,
	"webhook_secret" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "partners_keyHash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
ALTER TABLE "partners" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "webhooks" (
	"id" uuid PRIMARY KEY DEFAULT app.new_id() NOT NULL,
	"partner_id" uuid NOT NULL,
	"type" text NOT NULL,
	"data" jsonb NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone DEFAULT now(),
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "webhooks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bid_tallies" (
	"request_id" uuid NOT NULL,
	"count" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "bid_tallies" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "request_tallies" (
	"brand" text NOT NULL,
	"day_start" timestamp (3) with time zone NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "request_tallies_brand_day_start_pk" PRIMARY KEY("brand","day_start")
);
--> statement-breakpoint
ALTER TABLE "request_tallies" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY DEFAULT app.new_id() NOT NULL,
	"partner_id" uuid NOT NULL,
	"deadline" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"price_min" bigint NOT NULL,
	"price_max" bigint NOT NULL,
	"down_payment" bigint NOT NULL,
	"term_months" integer NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"product_type" text NOT NULL,
	"brand" text NOT NULL,
	"model" text NOT NULL,
	"trim" text,
	"down_payment_kind" text NOT NULL,
	"annual_mileage_km" integer,
	"region" text NOT NULL,
	"region_key" text NOT NULL,
	"search_text" text NOT NULL,
	"external_id" text NOT NULL,
	"customer_id" text NOT NULL,
	"selected_bid_id" uuid,
	"notes" text NOT NULL,
	CONSTRAINT "requests_external_id" UNIQUE("partner_id","external_id")
);
--> statement-breakpoint
ALTER TABLE "requests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "account_events" ADD CONSTRAINT "account_events_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_photo_id_media_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."media"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_id_card_id_media_id_fk" FOREIGN KEY ("id_card_id") REFERENCES "public"."media"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bids" ADD CONSTRAINT "bids_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bids" ADD CONSTRAINT "bids_dealer_id_accounts_id_fk" FOREIGN KEY ("dealer_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_dealer_id_accounts_id_fk" FOREIGN KEY ("dealer_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "codes" ADD CONSTRAINT "codes_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "known_networks" ADD CONSTRAINT "known_networks_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passwords" ADD CONSTRAINT "passwords_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deals" ADD CONSTRAINT "deals_bid_id_bids_id_fk" FOREIGN KEY ("bid_id") REFERENCES "public"."bids"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deals" ADD CONSTRAINT "deals_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deals" ADD CONSTRAINT "deals_dealer_id_accounts_id_fk" FOREIGN KEY ("dealer_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timeline_entries" ADD CONSTRAINT "timeline_entries_deal_id_deals_id_fk" FOREIGN KEY ("deal_id") REFERENCES "public"."deals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_deal_id_deals_id_fk" FOREIGN KEY ("deal_id") REFERENCES "public"."deals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_deal_id_deals_id_fk" FOREIGN KEY ("deal_id") REFERENCES "public"."deals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_digests" ADD CONSTRAINT "request_digests_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "account_events_account_id_created_at_index" ON "account_events" USING btree ("account_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "accounts_email" ON "accounts" USING btree ("email") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "accounts_pending" ON "accounts" USING btree ("submitted_at","id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "accounts_created_at_id_index" ON "accounts" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "accounts_search" ON "accounts" USING gin (app.letter_pairs(search_text)) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "accounts_phone_index" ON "accounts" USING btree ("phone");--> statement-breakpoint
CREATE INDEX "accounts_id_card_hash_index" ON "accounts" USING btree ("id_card_hash");--> statement-breakpoint
CREATE INDEX "accounts_photo_id_index" ON "accounts" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "accounts_id_card_id_index" ON "accounts" USING btree ("id_card_id");--> statement-breakpoint
CREATE INDEX "audit_log_created_at_index" ON "audit_log" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "bids_dealer_id_submitted_at_id_index" ON "bids" USING btree ("dealer_id","submitted_at","id");--> statement-breakpoint
CREATE INDEX "templates_dealer_id_updated_at_id_index" ON "templates" USING btree ("dealer_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "attempts_key_expires_at_index" ON "attempts" USING btree ("key","expires_at");--> statement-breakpoint
CREATE INDEX "codes_account_id_index" ON "codes" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "known_networks_account_id_index" ON "known_networks" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "deals_dealer_id_created_at_id_index" ON "deals" USING btree ("dealer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "deals_dealer_id_stage_stage_changed_at_index" ON "deals" USING btree ("dealer_id","stage","stage_changed_at");--> statement-breakpoint
CREATE INDEX "deals_to_erase" ON "deals" USING btree ("stage_changed_at") WHERE stage in ('delivered', 'cancelled') and customer_name is not null;--> statement-breakpoint
CREATE INDEX "timeline_entries_deal_id_created_at_index" ON "timeline_entries" USING btree ("deal_id","created_at");--> statement-breakpoint
CREATE INDEX "media_owner_id_attached_at_index" ON "media" USING btree ("owner_id","attached_at");--> statement-breakpoint
CREATE INDEX "media_deal_id_index" ON "media" USING btree ("deal_id");--> statement-breakpoint
CREATE INDEX "media_unattached" ON "media" USING btree ("created_at") WHERE attached_at is null;--> statement-breakpoint
CREATE INDEX "media_id_cards" ON "media" USING btree ("owner_id") WHERE kind = 'idCard';--> statement-breakpoint
CREATE INDEX "notifications_account_id_created_at_id_index" ON "notifications" USING btree ("account_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("account_id") WHERE read_at is null;--> statement-breakpoint
CREATE INDEX "notifications_with_reason" ON "notifications" USING btree ("deal_id") WHERE reason is not null;--> statement-breakpoint
CREATE INDEX "webhooks_partner_id_next_attempt_at_index" ON "webhooks" USING btree ("partner_id","next_attempt_at");--> statement-breakpoint
CREATE INDEX "bid_tallies_request_id_index" ON "bid_tallies" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "requests_newest" ON "requests" USING btree ("created_at","id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "requests_closing" ON "requests" USING btree ("deadline","id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "requests_awaiting_choice" ON "requests" USING btree ("deadline") WHERE status = 'closed';--> statement-breakpoint
CREATE INDEX "requests_brand_created_at_index" ON "requests" USING btree ("brand","created_at");--> statement-breakpoint
CREATE POLICY "dealer_insert" ON "account_events" AS PERMISSIVE FOR INSERT TO "chulgo_dealer" WITH CHECK ("account_events"."account_id" = (select app.caller_id()));--> statement-breakpoint
CREATE POLICY "reviewer_all" ON "account_events" AS PERMISSIVE FOR ALL TO "chulgo_reviewer" USING (true);--> statement-breakpoint
CREATE POLICY "dealer_select" ON "accounts" AS PERMISSIVE FOR SELECT TO "chulgo_dealer" USING ("accounts"."id" = (select app.caller_id()));--> statement-breakpoint
CREATE POLICY "dealer_update" ON "accounts" AS PERMISSIVE FOR UPDATE TO "chulgo_dealer" USING ("accounts"."id" = (select app.caller_id())) WITH CHECK ("accounts"."status" in ('pending', current_setting('app.caller_standing', true)));--> statement-breakpoint
CREATE POLICY "reviewer_select" ON "accounts" AS PERMISSIVE FOR SELECT TO "chulgo_reviewer" USING (true);--> statement-breakpoint
CREATE POLICY "reviewer_update" ON "accounts" AS PERMISSIVE FOR UPDATE TO "chulgo_reviewer" USING ("accounts"."role" = 'dealer' or "accounts"."id" = (select app.caller_id()));--> statement-breakpoint
CREATE POLICY "partner_select" ON "accounts" AS PERMISSIVE FOR SELECT TO "chulgo_partner" USING ("accounts"."role" = 'dealer' and "accounts"."status" = 'approved' and "accounts"."deleted_at" is null);--> statement-breakpoint
CREATE POLICY "reviewer_select" ON "suspension_marks" AS PERMISSIVE FOR SELECT TO "chulgo_reviewer" USING (true);--> statement-breakpoint
CREATE POLICY "dealer_insert" ON "audit_log" AS PERMISSIVE FOR INSERT TO "chulgo_dealer" WITH CHECK ("audit_log"."actor_id" = (select app.caller_id()));--> statement-breakpoint
CREATE POLICY "reviewer_insert" ON "audit_log" AS PERMISSIVE FOR INSERT TO "chulgo_reviewer" WITH CHECK ("audit_log"."actor_id" = (select app.caller_id()));--> statement-breakpoint
CREATE POLICY "dealer_select" ON "bids" AS PERMISSIVE FOR SELECT TO "chulgo_dealer" USING ("bids"."dealer_id" = (select app.caller_id()) and (select current_setting('app.caller_standing', true) = 'approved'));--> statement-breakpoint
CREATE POLICY "dealer_insert" ON "bids" AS PERMISSIVE FOR INSERT TO "chulgo_dealer" WITH CHECK ("bids"."dealer_id" = (select app.caller_id()) and (select current_setting('app.caller_standing', true) = 'approved') and "bids"."request_id"::text = current_setting('app.admitted_request', true) and "bids"."status" in ('submitted', 'withdrawn'));--> statement-breakpoint
CREATE POLICY "dealer_update" ON "bids" AS PERMISSIVE FOR UPDATE TO "chulgo_dealer" USING ("bids"."dealer_id" = (select app.caller_id()) and (select current_setting('app.caller_standing', true) = 'approved') and "bids"."request_id"::text = current_setting('app.admitted_request', true) and "bids"."status" in ('submitted', 'withdrawn'));--> statement-breakpoint
CREATE POLICY "partner_all" ON "bids" AS PERMISSIVE FOR ALL TO "chulgo_partner" USING (exists (select from "requests" where "requests"."id" = "bids"."request_id" offset 0));--> statement-breakpoint
CREATE POLICY "dealer_all" ON "templates" AS PERMISSIVE FOR ALL TO "chulgo_dealer" USING ("templates"."dealer_id" = (select app.caller_id()) and (select current_setting('app.caller_standing', true) = 'approved'));--> statement-breakpoint
CREATE POLICY "dealer_all" ON "deals" AS PERMISSIVE FOR ALL TO "chulgo_dealer" USING ("deals"."dealer_id" = (select app.caller_id()) and (select current_setting('app.caller_standing', true) = 'approved'));--> statement-breakpoint
CREATE POLICY "reviewer_all" ON "deals" AS PERMISSIVE FOR ALL TO "chulgo_reviewer" USING (true);--> statement-breakpoint
CREATE POLICY "partner_all" ON "deals" AS PERMISSIVE FOR ALL TO "chulgo_partner" USING (exists (select from "requests" where "requests"."id" = "deals"."request_id" offset 0));--> statement-breakpoint
CREATE POLICY "dealer_all" ON "timeline_entries" AS PERMISSIVE FOR ALL TO "chulgo_dealer" USING (exists (select from "deals" where "deals"."id" = "timeline_entries"."deal_id" offset 0));--> statement-breakpoint
CREATE POLICY "reviewer_insert" ON "timeline_entries" AS PERMISSIVE FOR INSERT TO "chulgo_reviewer" WITH CHECK (exists (select from "deals" where "deals"."id" = "timeline_entries"."deal_id" offset 0));--> statement-breakpoint
CREATE POLICY "partner_insert" ON "timeline_entries" AS PERMISSIVE FOR INSERT TO "chulgo_partner" WITH CHECK (exists (select from "deals" where "deals"."id" = "timeline_entries"."deal_id" offset 0));--> statement-breakpoint
CREATE POLICY "dealer_all" ON "media" AS PERMISSIVE FOR ALL TO "chulgo_dealer" USING ("media"."owner_id" = (select app.caller_id()));--> statement-breakpoint
CREATE POLICY "reviewer_select" ON "media" AS PERMISSIVE FOR SELECT TO "chulgo_reviewer" USING ("media"."kind" in ('idCard', 'profile'));--> statement-breakpoint
CREATE POLICY "partner_select" ON "media" AS PERMISSIVE FOR SELECT TO "chulgo_partner" USING ("media"."attached_at" is not null and ("media"."kind" = 'profile' or exists (select from "deals" where "deals"."id" = "media"."deal_id" offset 0)));--> statement-breakpoint
CREATE POLICY "dealer_all" ON "notifications" AS PERMISSIVE FOR ALL TO "chulgo_dealer" USING ("notifications"."account_id" = (select app.caller_id()));--> statement-breakpoint
CREATE POLICY "reviewer_all" ON "notifications" AS PERMISSIVE FOR ALL TO "chulgo_reviewer" USING ("notifications"."type" <> 'selection');--> statement-breakpoint
CREATE POLICY "partner_all" ON "notifications" AS PERMISSIVE FOR ALL TO "chulgo_partner" USING (exists (select from "requests" where "requests"."id" = "notifications"."request_id" offset 0));--> statement-breakpoint
CREATE POLICY "dealer_select" ON "bid_tallies" AS PERMISSIVE FOR SELECT TO "chulgo_dealer" USING ((select current_setting('app.caller_standing', true) = 'approved'));--> statement-breakpoint
CREATE POLICY "partner_select" ON "bid_tallies" AS PERMISSIVE FOR SELECT TO "chulgo_partner" USING (exists (select from "requests" where "requests"."id" = "bid_tallies"."request_id" offset 0));--> statement-breakpoint
CREATE POLICY "dealer_select" ON "request_tallies" AS PERMISSIVE FOR SELECT TO "chulgo_dealer" USING ((select current_setting('app.caller_standing', true) = 'approved'));--> statement-breakpoint
CREATE POLICY "dealer_select" ON "requests" AS PERMISSIVE FOR SELECT TO "chulgo_dealer" USING ((select current_setting('app.caller_standing', true) = 'approved'));--> statement-breakpoint
CREATE POLICY "reviewer_select" ON "requests" AS PERMISSIVE FOR SELECT TO "chulgo_reviewer" USING ("requests"."status" = 'selected');--> statement-breakpoint
CREATE POLICY "partner_all" ON "requests" AS PERMISSIVE FOR ALL TO "chulgo_partner" USING ("requests"."partner_id" = (select app.caller_id()));