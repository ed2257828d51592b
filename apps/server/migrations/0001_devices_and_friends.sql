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
ALTER TABLE "heart_rate_chunks" ADD CONSTRAINT "heart_rate_chunks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "heart_rate_chunks_revision" ON "heart_rate_chunks" USING btree ("user_id","revision") WHERE "heart_rate_chunks"."revision" is not null;--> statement-breakpoint
CREATE INDEX "heart_rate_chunks_session" ON "heart_rate_chunks" USING btree ("user_id","session_id","id") WHERE "heart_rate_chunks"."session_id" is not null;