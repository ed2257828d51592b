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
CREATE TABLE "invite_codes" (
	"code" text PRIMARY KEY NOT NULL,
	"trainer_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used" boolean DEFAULT false NOT NULL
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
CREATE TABLE "unreviewed_workouts" (
	"user_id" uuid NOT NULL,
	"session_id" text NOT NULL,
	CONSTRAINT "unreviewed_workouts_key" PRIMARY KEY("user_id","session_id")
);
--> statement-breakpoint
ALTER TABLE "sync_counters" ADD COLUMN "synced_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "linked_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "programme_runs" ADD CONSTRAINT "programme_runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_codes" ADD CONSTRAINT "invite_codes_trainer_id_users_id_fk" FOREIGN KEY ("trainer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "programmes" ADD CONSTRAINT "programmes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unreviewed_workouts" ADD CONSTRAINT "unreviewed_workouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "assignments_revision" ON "assignments" USING btree ("user_id","revision") WHERE "assignments"."revision" is not null;--> statement-breakpoint
CREATE INDEX "assignments_date" ON "assignments" USING btree ("user_id","due_date") WHERE "assignments"."due_date" is not null;--> statement-breakpoint
CREATE INDEX "assignments_session" ON "assignments" USING btree ("user_id","session_id") WHERE "assignments"."session_id" is not null;--> statement-breakpoint
CREATE INDEX "assignments_pending" ON "assignments" USING btree ("user_id","due_date") WHERE "assignments"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "assignments_due" ON "assignments" USING btree ("due_date") WHERE "assignments"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "comments_revision" ON "comments" USING btree ("user_id","revision") WHERE "comments"."revision" is not null;--> statement-breakpoint
CREATE INDEX "comments_session" ON "comments" USING btree ("user_id","session_id") WHERE "comments"."session_id" is not null;--> statement-breakpoint
CREATE INDEX "invite_codes_trainer" ON "invite_codes" USING btree ("trainer_id");--> statement-breakpoint
CREATE INDEX "notifications_revision" ON "notifications" USING btree ("user_id","revision") WHERE "notifications"."revision" is not null;--> statement-breakpoint
CREATE INDEX "notifications_created" ON "notifications" USING btree ("user_id","created_at","id") WHERE "notifications"."created_at" is not null;--> statement-breakpoint
CREATE INDEX "notifications_from" ON "notifications" USING btree ("user_id","from_id") WHERE "notifications"."from_id" is not null;--> statement-breakpoint
CREATE INDEX "programmes_revision" ON "programmes" USING btree ("user_id","revision") WHERE "programmes"."revision" is not null;