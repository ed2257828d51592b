DROP INDEX "body_stats_revision";--> statement-breakpoint
DROP INDEX "body_stats_date";--> statement-breakpoint
DROP INDEX "exercises_revision";--> statement-breakpoint
DROP INDEX "sessions_revision";--> statement-breakpoint
DROP INDEX "sessions_date";--> statement-breakpoint
DROP INDEX "sets_revision";--> statement-breakpoint
DROP INDEX "sets_session";--> statement-breakpoint
DROP INDEX "sets_exercise";--> statement-breakpoint
DROP INDEX "tombstones_revision";--> statement-breakpoint
DROP INDEX "templates_revision";--> statement-breakpoint
CREATE INDEX "body_stats_revision" ON "body_stats" USING btree ("user_id","revision") WHERE "body_stats"."revision" is not null;--> statement-breakpoint
CREATE INDEX "body_stats_date" ON "body_stats" USING btree ("user_id","date","id") WHERE "body_stats"."date" is not null;--> statement-breakpoint
CREATE INDEX "exercises_revision" ON "exercises" USING btree ("user_id","revision") WHERE "exercises"."revision" is not null;--> statement-breakpoint
CREATE INDEX "sessions_revision" ON "sessions" USING btree ("user_id","revision") WHERE "sessions"."revision" is not null;--> statement-breakpoint
CREATE INDEX "sessions_date" ON "sessions" USING btree ("user_id","local_date","started_at","id") WHERE "sessions"."local_date" is not null;--> statement-breakpoint
CREATE INDEX "sets_revision" ON "sets" USING btree ("user_id","revision") WHERE "sets"."revision" is not null;--> statement-breakpoint
CREATE INDEX "sets_session" ON "sets" USING btree ("user_id","session_id") WHERE "sets"."session_id" is not null;--> statement-breakpoint
CREATE INDEX "sets_exercise" ON "sets" USING btree ("user_id","exercise_id") WHERE "sets"."exercise_id" is not null;--> statement-breakpoint
CREATE INDEX "tombstones_revision" ON "tombstones" USING btree ("user_id","revision") WHERE "tombstones"."revision" is not null;--> statement-breakpoint
CREATE INDEX "templates_revision" ON "templates" USING btree ("user_id","revision") WHERE "templates"."revision" is not null;