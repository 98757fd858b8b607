-- SQL has no keyring, so the fields wait in "unencrypted_receipts", which the server empties before it listens.
CREATE TABLE "unencrypted_receipts" (
	"receipt_id" uuid PRIMARY KEY NOT NULL,
	"fields" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "unencrypted_receipts" ADD CONSTRAINT "unencrypted_receipts_receipt_id_receipts_id_fk" FOREIGN KEY ("receipt_id") REFERENCES "public"."receipts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
INSERT INTO "unencrypted_receipts" ("receipt_id", "fields")
SELECT "id", json_build_object(
	'merchant', "merchant", 'date', "date", 'total', "total"::text, 'tax', "tax"::text,
	'currency', "currency", 'category', "category",
	'items', (
		SELECT coalesce(json_agg(json_build_object(
			'description', "description", 'quantity', "quantity"::text, 'amount', "amount"::text
		) ORDER BY "position"), '[]')
		FROM "receipt_line_items" WHERE "receipt_id" = "receipts"."id"
	)
)::text
FROM "receipts";--> statement-breakpoint
DROP TABLE "receipt_line_items";--> statement-breakpoint
ALTER TABLE "receipts" RENAME COLUMN "image_id" TO "original_id";--> statement-breakpoint
ALTER TABLE "receipts" RENAME CONSTRAINT "receipts_image_id_attachments_id_fk" TO "receipts_original_id_attachments_id_fk";--> statement-breakpoint
ALTER INDEX "receipts_image_id_index" RENAME TO "receipts_original_id_index";--> statement-breakpoint
ALTER TABLE "receipts"
	DROP COLUMN "merchant",
	DROP COLUMN "date",
	DROP COLUMN "total",
	DROP COLUMN "tax",
	DROP COLUMN "currency",
	DROP COLUMN "category",
	ADD COLUMN "is_pdf" boolean DEFAULT false NOT NULL,
	ADD COLUMN "page_ids" uuid[],
	ADD COLUMN "encrypted_fields" "bytea";--> statement-breakpoint
-- Unlike an UPDATE, this rewrites the table, which removes the dropped columns' values from the disk.
ALTER TABLE "receipts"
	ALTER COLUMN "page_ids" TYPE uuid[] USING ARRAY["original_id"],
	ALTER COLUMN "page_ids" SET NOT NULL;
