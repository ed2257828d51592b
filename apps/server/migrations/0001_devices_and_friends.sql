CREATE TABLE "feed_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" text NOT NULL,
	"local_date" date NOT NULL,
	"summary" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "feed_items_session" UNIQUE("user_id","session_id")
);
--> statement-breakpoint
CREATE TABLE "feed_likes" (
	"item_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "feed_likes_key" PRIMARY KEY("item_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "blocked_users" (
	"user_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocked_users_key" PRIMARY KEY("user_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"from_id" uuid NOT NULL,
	"to_id" uuid NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "friendships_two" CHECK ("friendships"."from_id" <> "friendships"."to_id"),
	CONSTRAINT "friendships_status" CHECK ("friendships"."status" in ('pending', 'accepted'))
);
--> statement-breakpoint
CREATE TABLE "heart_rate_chunks" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"revision" bigint NOT NULL,
	"bytes" integer NOT NULL,
	"session_id" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"samples" text NOT NULL,
	CONSTRAINT "heart_rate_chunks_key" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "restores" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"lost_after" timestamp (3) with time zone NOT NULL,
	"restored_at" timestamp (3) with time zone NOT NULL,
	"deleted" text[] NOT NULL
);
--> statement-breakpoint
DROP INDEX "notifications_from";--> statement-breakpoint
DROP INDEX "sets_exercise";--> statement-breakpoint
ALTER TABLE "unreviewed_workouts" ADD COLUMN "since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "deleted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "feed_items" ADD CONSTRAINT "feed_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_likes" ADD CONSTRAINT "feed_likes_item_id_feed_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."feed_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_likes" ADD CONSTRAINT "feed_likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocked_users" ADD CONSTRAINT "blocked_users_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocked_users" ADD CONSTRAINT "blocked_users_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_from_id_users_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_to_id_users_id_fk" FOREIGN KEY ("to_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "heart_rate_chunks" ADD CONSTRAINT "heart_rate_chunks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "feed_items_created" ON "feed_items" USING btree ("user_id","created_at","id") WHERE "feed_items"."created_at" is not null;--> statement-breakpoint
CREATE INDEX "feed_likes_user" ON "feed_likes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "blocked_users_blocked" ON "blocked_users" USING btree ("blocked_id");--> statement-breakpoint
CREATE UNIQUE INDEX "friendships_pair" ON "friendships" USING btree (least("from_id", "to_id"),greatest("from_id", "to_id"));--> statement-breakpoint
CREATE INDEX "friendships_from" ON "friendships" USING btree ("from_id","to_id");--> statement-breakpoint
CREATE INDEX "friendships_to" ON "friendships" USING btree ("to_id","from_id");--> statement-breakpoint
CREATE INDEX "heart_rate_chunks_revision" ON "heart_rate_chunks" USING btree ("user_id","revision") WHERE "heart_rate_chunks"."revision" is not null;--> statement-breakpoint
CREATE INDEX "heart_rate_chunks_session" ON "heart_rate_chunks" USING btree ("user_id","session_id","id") WHERE "heart_rate_chunks"."session_id" is not null;--> statement-breakpoint
CREATE INDEX "sessions_start" ON "sessions" USING btree ("user_id",("started_at"::timestamptz at time zone 'UTC')) WHERE ("sessions"."started_at"::timestamptz at time zone 'UTC') is not null;--> statement-breakpoint
CREATE INDEX "sessions_discarded" ON "sessions" USING btree ("user_id","id") WHERE "sessions"."state" = 'discarded';--> statement-breakpoint
CREATE INDEX "tombstones_sessions" ON "tombstones" USING btree ("user_id","id") WHERE "tombstones"."resource" = 'sessions';--> statement-breakpoint
CREATE INDEX "users_deleted" ON "users" USING btree ("deleted_at") WHERE "users"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "notifications_from" ON "notifications" USING btree ("from_id","user_id");--> statement-breakpoint
CREATE INDEX "sets_exercise" ON "sets" USING btree ("user_id","exercise_id","kind","reps","weight") WHERE "sets"."exercise_id" is not null;