DROP INDEX "bids_dealer_id_submitted_at_id_index";--> statement-breakpoint
CREATE INDEX "bids_by_dealer" ON "bids" USING btree ("dealer_id","submitted_at","id","request_id","status");--> statement-breakpoint
CREATE INDEX "requests_for_metrics" ON "requests" USING btree ("id","created_at","product_type","brand");