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
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"payload" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_counters" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL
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
ALTER TABLE "body_stats" ADD CONSTRAINT "body_stats_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercises" ADD CONSTRAINT "exercises_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sets" ADD CONSTRAINT "sets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_counters" ADD CONSTRAINT "sync_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "body_stats_revision" ON "body_stats" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "body_stats_date" ON "body_stats" USING btree ("user_id","date","id");--> statement-breakpoint
CREATE INDEX "exercises_revision" ON "exercises" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "sessions_revision" ON "sessions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "sessions_date" ON "sessions" USING btree ("user_id","local_date","started_at","id");--> statement-breakpoint
CREATE INDEX "sessions_active" ON "sessions" USING btree ("user_id") WHERE "sessions"."state" = 'active';--> statement-breakpoint
CREATE INDEX "sets_revision" ON "sets" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "sets_session" ON "sets" USING btree ("user_id","session_id");--> statement-breakpoint
CREATE INDEX "sets_exercise" ON "sets" USING btree ("user_id","exercise_id");--> statement-breakpoint
CREATE INDEX "tombstones_revision" ON "tombstones" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "templates_revision" ON "templates" USING btree ("user_id","revision");