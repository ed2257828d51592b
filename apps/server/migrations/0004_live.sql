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
ALTER TABLE "live_cues" ADD CONSTRAINT "live_cues_trainer_id_users_id_fk" FOREIGN KEY ("trainer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_cues" ADD CONSTRAINT "live_cues_session" FOREIGN KEY ("user_id","session_id") REFERENCES "public"."sessions"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_rooms" ADD CONSTRAINT "live_rooms_session" FOREIGN KEY ("user_id","session_id") REFERENCES "public"."sessions"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "live_cues_trainer" ON "live_cues" USING btree ("trainer_id");