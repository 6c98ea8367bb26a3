-- The newest row_count items of the followed users, before a cursor. One index probe for each
-- follow and source finds a user's newest item. Only the row_count users with the newest of those
-- can contribute, and only with items that are not older than the last of them.
WITH item AS NOT MATERIALIZED (
    -- The conditions stay outside the UNION, so that PostgreSQL merges its three index scans.
    SELECT user_id, published_at, id, type, is_credit
    FROM (
        SELECT owner_id AS user_id, published_at, id, 'mural'::text AS type, false AS is_credit,
            status, visibility <> 'private' AS is_shared
        FROM murals_mural
        UNION ALL
        SELECT artist_id, published_at, id, 'mural'::text, true,
            status, visibility = 'public' AND owner_id IS DISTINCT FROM %(viewer_id)s
        FROM murals_mural
        UNION ALL
        SELECT owner_id, published_at, id, 'route'::text, false,
            status, visibility <> 'private' AND NOT is_incomplete
        FROM routes_route
    ) AS sources
    WHERE status = 'active' AND is_shared
        AND (published_at, id) < (%(cursor_published_at)s, %(cursor_id)s)
),
recent_followee AS (
    SELECT followee_id, newest_item.published_at
    FROM accounts_userfollow, LATERAL (
        SELECT published_at, id FROM item WHERE user_id = followee_id
        ORDER BY published_at DESC, id DESC LIMIT 1
    ) AS newest_item
    WHERE follower_id = %(viewer_id)s AND status = 'accepted'
    ORDER BY newest_item.published_at DESC, newest_item.id DESC
    LIMIT %(row_count)s
),
oldest_candidate AS (
    SELECT CASE WHEN count(*) = %(row_count)s THEN min(published_at) ELSE '-infinity' END
    FROM recent_followee
)
SELECT user_item.*
FROM recent_followee, LATERAL (
    SELECT published_at, id, type, is_credit FROM item
    WHERE user_id = followee_id AND published_at >= (TABLE oldest_candidate)
    ORDER BY published_at DESC, id DESC LIMIT %(row_count)s
) AS user_item
ORDER BY user_item.published_at DESC, id DESC, is_credit DESC
LIMIT %(row_count)s
