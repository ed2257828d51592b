CREATE TABLE "assignments" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"revision" bigint NOT NULL,
	"bytes" integer NOT NULL,
	"trainer_id" uuid,
	"template_id" text NOT NULL,
	"programme_id" text,
	"due_date" date NOT NULL,
	"start_date" date,
	"status" text NOT NULL,
	"workout" jsonb NOT NULL,
	"programme" jsonb,
	"run_id" text,
	"session_id" text,
	CONSTRAINT "assignments_key" PRIMARY KEY("user_id","id"),
	CONSTRAINT "assignments_status" CHECK ("assignments"."status" in ('pending', 'done', 'missed'))
);
--> statement-breakpoint
CREATE TABLE "programme_runs" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"offsets" smallint[] NOT NULL,
	"shifts" jsonb NOT NULL,
	"cancelled_from" smallint,
	CONSTRAINT "programme_runs_key" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "body_stats" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"revision" bigint NOT NULL,
	"bytes" integer NOT NULL,
	"date" date NOT NULL,
	"weight_kg" double precision,
	"body_fat_pct" double precision,
	"waist_cm" double precision,
	CONSTRAINT "body_stats_key" PRIMARY KEY("user_id","id"),
	CONSTRAINT "body_stats_weight" CHECK ("body_stats"."weight_kg" between 20 and 500),
	CONSTRAINT "body_stats_fat" CHECK ("body_stats"."body_fat_pct" between 2 and 75),
	CONSTRAINT "body_stats_waist" CHECK ("body_stats"."waist_cm" between 30 and 300)
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"revision" bigint NOT NULL,
	"bytes" integer NOT NULL,
	"session_id" text NOT NULL,
	"author_id" uuid NOT NULL,
	"author_name" text NOT NULL,
	"trainer_id" uuid,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "comments_key" PRIMARY KEY("user_id","id"),
	CONSTRAINT "comments_text" CHECK (char_length("comments"."text") between 1 and 2000)
);
--> statement-breakpoint
CREATE TABLE "exercises" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"revision" bigint NOT NULL,
	"bytes" integer NOT NULL,
	"name" text NOT NULL,
	"primary_muscle" text NOT NULL,
	"secondary_muscles" text[] NOT NULL,
	"equipment" text NOT NULL,
	"instructions" text NOT NULL,
	"tracking" text NOT NULL,
	"aliases" text[] NOT NULL,
	"archived" boolean NOT NULL,
	CONSTRAINT "exercises_key" PRIMARY KEY("user_id","id"),
	CONSTRAINT "exercises_name" CHECK (char_length("exercises"."name") between 1 and 120),
	CONSTRAINT "exercises_instructions" CHECK (char_length("exercises"."instructions") between 0 and 2000),
	CONSTRAINT "exercises_muscle" CHECK ("exercises"."primary_muscle" in ('chest', 'shoulders', 'biceps', 'triceps', 'forearms', 'abs', 'obliques', 'traps', 'upperBack', 'lats', 'lowerBack', 'glutes', 'quads', 'hamstrings', 'adductors', 'calves')),
	CONSTRAINT "exercises_equipment" CHECK ("exercises"."equipment" in ('barbell', 'dumbbell', 'kettlebell', 'machine', 'cable', 'smithMachine', 'ezBar', 'trapBar', 'band', 'bodyweight', 'cardio', 'other')),
	CONSTRAINT "exercises_tracking" CHECK ("exercises"."tracking" in ('weightReps', 'bodyweight', 'assisted', 'timed', 'distance'))
);
--> statement-breakpoint
CREATE TABLE "invite_codes" (
	"code" text PRIMARY KEY NOT NULL,
	"trainer_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "live_cues" (
	"user_id" uuid NOT NULL,
	"session_id" text NOT NULL,
	"trainer_id" uuid NOT NULL,
	"id" text NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "live_cues_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"event" jsonb NOT NULL,
	"accepted" boolean,
	CONSTRAINT "live_cues_key" PRIMARY KEY("user_id","session_id","trainer_id","id")
);
--> statement-breakpoint
CREATE TABLE "live_rooms" (
	"user_id" uuid NOT NULL,
	"session_id" text NOT NULL,
	"rest_ends_at" timestamp (3) with time zone,
	"watched_until" timestamp (3) with time zone,
	CONSTRAINT "live_rooms_key" PRIMARY KEY("user_id","session_id")
);
--> statement-breakpoint
CREATE TABLE "mailed_codes" (
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries" smallint DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "mailed_codes_user_id_purpose_pk" PRIMARY KEY("user_id","purpose"),
	CONSTRAINT "mailed_codes_purpose" CHECK ("mailed_codes"."purpose" in ('confirm', 'signIn', 'reset'))
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"revision" bigint NOT NULL,
	"bytes" integer NOT NULL,
	"from_id" uuid NOT NULL,
	"from_name" text NOT NULL,
	"event" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	CONSTRAINT "notifications_key" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "programmes" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"revision" bigint NOT NULL,
	"bytes" integer NOT NULL,
	"name" text NOT NULL,
	"weeks" smallint NOT NULL,
	"days" jsonb NOT NULL,
	"deload_weeks" smallint[] NOT NULL,
	"source" text NOT NULL,
	CONSTRAINT "programmes_key" PRIMARY KEY("user_id","id"),
	CONSTRAINT "programmes_name" CHECK (char_length("programmes"."name") between 1 and 60),
	CONSTRAINT "programmes_weeks" CHECK ("programmes"."weeks" between 1 and 52)
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"revision" bigint NOT NULL,
	"bytes" integer NOT NULL,
	"template_id" text,
	"assignment_id" text,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"state" text NOT NULL,
	"live_enabled" boolean NOT NULL,
	"hr_avg" smallint,
	"hr_max" smallint,
	"shared" boolean NOT NULL,
	"name" text NOT NULL,
	"note" text NOT NULL,
	"local_date" date NOT NULL,
	"origin" text NOT NULL,
	"auto_closed" boolean NOT NULL,
	"privacy_at" timestamp (3) with time zone,
	"blocks" jsonb NOT NULL,
	CONSTRAINT "sessions_key" PRIMARY KEY("user_id","id"),
	CONSTRAINT "sessions_state" CHECK ("sessions"."state" in ('active', 'finished', 'discarded')),
	CONSTRAINT "sessions_origin" CHECK ("sessions"."origin" in ('logged', 'imported', 'external')),
	CONSTRAINT "sessions_end" CHECK ("sessions"."ended_at" >= "sessions"."started_at"),
	CONSTRAINT "sessions_hr_avg" CHECK ("sessions"."hr_avg" between 30 and 240),
	CONSTRAINT "sessions_hr_max" CHECK ("sessions"."hr_max" between 30 and 240),
	CONSTRAINT "sessions_name" CHECK (char_length("sessions"."name") between 0 and 120),
	CONSTRAINT "sessions_note" CHECK (char_length("sessions"."note") between 0 and 2000),
	CONSTRAINT "sessions_blocks" CHECK (jsonb_array_length("sessions"."blocks") <= 100)
);
--> statement-breakpoint
CREATE TABLE "sets" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"revision" bigint NOT NULL,
	"bytes" integer NOT NULL,
	"session_id" text NOT NULL,
	"exercise_id" text NOT NULL,
	"block_id" text,
	"order" integer NOT NULL,
	"weight" double precision NOT NULL,
	"reps" smallint NOT NULL,
	"completed" boolean NOT NULL,
	"kind" text NOT NULL,
	"rpe" double precision,
	"seconds" integer,
	"metres" double precision,
	"completed_at" timestamp (3) with time zone,
	"edited_at" timestamp (3) with time zone,
	CONSTRAINT "sets_key" PRIMARY KEY("user_id","id"),
	CONSTRAINT "sets_weight" CHECK ("sets"."weight" between 0 and 1000),
	CONSTRAINT "sets_reps" CHECK ("sets"."reps" between 0 and 999),
	CONSTRAINT "sets_seconds" CHECK ("sets"."seconds" between 0 and 86400),
	CONSTRAINT "sets_metres" CHECK ("sets"."metres" between 0 and 1000000),
	CONSTRAINT "sets_kind" CHECK ("sets"."kind" in ('normal', 'warmup', 'drop', 'failure'))
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_ins_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"payload" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_counters" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"synced_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"revision" bigint NOT NULL,
	"bytes" integer NOT NULL,
	"resource" text NOT NULL,
	"parent_id" text,
	CONSTRAINT "tombstones_key" PRIMARY KEY("user_id","resource","id")
);
--> statement-breakpoint
CREATE TABLE "templates" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"revision" bigint NOT NULL,
	"bytes" integer NOT NULL,
	"name" text NOT NULL,
	"items" jsonb NOT NULL,
	CONSTRAINT "templates_key" PRIMARY KEY("user_id","id"),
	CONSTRAINT "templates_name" CHECK (char_length("templates"."name") between 1 and 60),
	CONSTRAINT "templates_items" CHECK (jsonb_array_length("templates"."items") <= 40)
);
--> statement-breakpoint
CREATE TABLE "unreviewed_workouts" (
	"user_id" uuid NOT NULL,
	"session_id" text NOT NULL,
	CONSTRAINT "unreviewed_workouts_key" PRIMARY KEY("user_id","session_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"email_confirmed" boolean DEFAULT false NOT NULL,
	"password_hash" text NOT NULL,
	"role" text DEFAULT 'lifter' NOT NULL,
	"display_name" text,
	"username" text,
	"units" text DEFAULT 'kg' NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"trainer_id" uuid,
	"linked_at" timestamp (3) with time zone,
	"allow_live" boolean DEFAULT false NOT NULL,
	"share_history" boolean DEFAULT false NOT NULL,
	"share_body_stats" boolean DEFAULT false NOT NULL,
	"share_by_default" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_username_unique" UNIQUE("username"),
	CONSTRAINT "users_role" CHECK ("users"."role" in ('lifter', 'client', 'trainer')),
	CONSTRAINT "users_units" CHECK ("users"."units" in ('kg', 'lb'))
);
--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "programme_runs" ADD CONSTRAINT "programme_runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "body_stats" ADD CONSTRAINT "body_stats_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercises" ADD CONSTRAINT "exercises_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_codes" ADD CONSTRAINT "invite_codes_trainer_id_users_id_fk" FOREIGN KEY ("trainer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_cues" ADD CONSTRAINT "live_cues_trainer_id_users_id_fk" FOREIGN KEY ("trainer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_cues" ADD CONSTRAINT "live_cues_session" FOREIGN KEY ("user_id","session_id") REFERENCES "public"."sessions"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_rooms" ADD CONSTRAINT "live_rooms_session" FOREIGN KEY ("user_id","session_id") REFERENCES "public"."sessions"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailed_codes" ADD CONSTRAINT "mailed_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "programmes" ADD CONSTRAINT "programmes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sets" ADD CONSTRAINT "sets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_counters" ADD CONSTRAINT "sync_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unreviewed_workouts" ADD CONSTRAINT "unreviewed_workouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_trainer_id_users_id_fk" FOREIGN KEY ("trainer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "assignments_revision" ON "assignments" USING btree ("user_id","revision") WHERE "assignments"."revision" is not null;--> statement-breakpoint
CREATE INDEX "assignments_date" ON "assignments" USING btree ("user_id","due_date") WHERE "assignments"."due_date" is not null;--> statement-breakpoint
CREATE INDEX "assignments_session" ON "assignments" USING btree ("user_id","session_id") WHERE "assignments"."session_id" is not null;--> statement-breakpoint
CREATE INDEX "assignments_pending" ON "assignments" USING btree ("user_id","due_date") WHERE "assignments"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "assignments_due" ON "assignments" USING btree ("due_date") WHERE "assignments"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "body_stats_revision" ON "body_stats" USING btree ("user_id","revision") WHERE "body_stats"."revision" is not null;--> statement-breakpoint
CREATE INDEX "body_stats_date" ON "body_stats" USING btree ("user_id","date","id") WHERE "body_stats"."date" is not null;--> statement-breakpoint
CREATE INDEX "comments_revision" ON "comments" USING btree ("user_id","revision") WHERE "comments"."revision" is not null;--> statement-breakpoint
CREATE INDEX "comments_session" ON "comments" USING btree ("user_id","session_id") WHERE "comments"."session_id" is not null;--> statement-breakpoint
CREATE INDEX "exercises_revision" ON "exercises" USING btree ("user_id","revision") WHERE "exercises"."revision" is not null;--> statement-breakpoint
CREATE INDEX "invite_codes_trainer" ON "invite_codes" USING btree ("trainer_id");--> statement-breakpoint
CREATE INDEX "live_cues_trainer" ON "live_cues" USING btree ("trainer_id");--> statement-breakpoint
CREATE INDEX "notifications_revision" ON "notifications" USING btree ("user_id","revision") WHERE "notifications"."revision" is not null;--> statement-breakpoint
CREATE INDEX "notifications_created" ON "notifications" USING btree ("user_id","created_at","id") WHERE "notifications"."created_at" is not null;--> statement-breakpoint
CREATE INDEX "notifications_from" ON "notifications" USING btree ("user_id","from_id") WHERE "notifications"."from_id" is not null;--> statement-breakpoint
CREATE INDEX "programmes_revision" ON "programmes" USING btree ("user_id","revision") WHERE "programmes"."revision" is not null;--> statement-breakpoint
CREATE INDEX "sessions_revision" ON "sessions" USING btree ("user_id","revision") WHERE "sessions"."revision" is not null;--> statement-breakpoint
CREATE INDEX "sessions_date" ON "sessions" USING btree ("user_id","local_date","started_at","id") WHERE "sessions"."local_date" is not null;--> statement-breakpoint
CREATE INDEX "sessions_active" ON "sessions" USING btree ("user_id") WHERE "sessions"."state" = 'active';--> statement-breakpoint
CREATE INDEX "sets_revision" ON "sets" USING btree ("user_id","revision") WHERE "sets"."revision" is not null;--> statement-breakpoint
CREATE INDEX "sets_session" ON "sets" USING btree ("user_id","session_id") WHERE "sets"."session_id" is not null;--> statement-breakpoint
CREATE INDEX "sets_exercise" ON "sets" USING btree ("user_id","exercise_id") WHERE "sets"."exercise_id" is not null;--> statement-breakpoint
CREATE INDEX "sign_ins_user" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "tombstones_revision" ON "tombstones" USING btree ("user_id","revision") WHERE "tombstones"."revision" is not null;--> statement-breakpoint
CREATE INDEX "templates_revision" ON "templates" USING btree ("user_id","revision") WHERE "templates"."revision" is not null;--> statement-breakpoint
CREATE INDEX "users_trainer" ON "users" USING btree ("trainer_id");