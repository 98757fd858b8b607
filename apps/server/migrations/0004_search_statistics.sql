-- Discover reads the ordered index for a common search term and the trigram index for a rare one.
-- With the default 100 histogram buckets, the planner cannot tell the two apart below 1% of names.
ALTER TABLE users ALTER COLUMN search_name SET STATISTICS 1000;
