-- Two users have consented to a direct conversation through an accepted request or a shared team.
-- It is PL/pgSQL because that caches the query plan between calls.
CREATE FUNCTION has_chat_consent(first_id uuid, second_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM chat_requests
    WHERE (from_id, to_id) IN ((first_id, second_id), (second_id, first_id)) AND state = 'accepted'
  ) OR EXISTS (
    SELECT FROM team_members first_member JOIN team_members second_member USING (team_id)
    WHERE first_member.user_id = first_id AND second_member.user_id = second_id
  );
END
$$;
--> statement-breakpoint
-- Stores a batch of messages in one round trip and one commit. The arrays hold one entry per
-- message, and the result has one row per message, in the same order: either an error code in
-- `refusal`, or the stored message, which for a resend is the original.
CREATE FUNCTION send_messages(
  ids uuid[], conversation_ids uuid[], sender_ids uuid[], client_ids text[],
  encrypted_bodies bytea[], attachment_ids uuid[], sent_at timestamptz, instance_id uuid
) RETURNS TABLE (
  refusal text, stored_id uuid, stored_sequence integer, stored_at timestamptz, recipient_ids json
)
LANGUAGE plpgsql AS $$
DECLARE
  conversation_kind text;
  member_ids uuid[];
BEGIN
  -- The locks keep sequence numbers gapless and in commit order. Id order prevents a deadlock.
  PERFORM FROM conversations WHERE id = ANY(conversation_ids) ORDER BY id FOR NO KEY UPDATE;

  FOR i IN 1..cardinality(ids) LOOP
    SELECT kind, ARRAY(SELECT user_id FROM memberships WHERE conversation_id = conversation_ids[i]),
      original.id, original.sequence, original.created_at
    INTO conversation_kind, member_ids, stored_id, stored_sequence, stored_at
    FROM conversations
    LEFT JOIN messages original ON sender_id = sender_ids[i] AND client_id = client_ids[i]
    WHERE conversations.id = conversation_ids[i];

    refusal := NULL;
    IF NOT FOUND OR sender_ids[i] <> ALL(member_ids) THEN
      refusal := 'not_found';
    ELSIF stored_id IS NOT NULL THEN
      NULL; -- A resend is acknowledged even if consent has ended since.
    ELSIF conversation_kind <> 'group' AND (
      -- An assistant conversation, or one with a deleted peer, has no second member to consent.
      NOT has_chat_consent(member_ids[1], member_ids[2])
      OR EXISTS (
        SELECT FROM blocks WHERE blocker_id = ANY(member_ids) AND blocked_id = ANY(member_ids)
      )
    ) THEN
      refusal := 'message_not_allowed';
    ELSIF attachment_ids[i] IS NOT NULL THEN
      UPDATE attachments SET attached_at = sent_at
      WHERE id = attachment_ids[i] AND owner_id = sender_ids[i] AND purpose = 'message'
        AND uploaded_at IS NOT NULL AND attached_at IS NULL;
      IF NOT FOUND THEN
        refusal := 'not_found';
      END IF;
    END IF;

    IF refusal IS NULL AND stored_id IS NULL THEN
      WITH advanced AS (
        UPDATE conversations
        SET sequence = sequence + 1,
          last_message_at = greatest(sent_at, last_message_at + interval '1 millisecond')
        WHERE id = conversation_ids[i]
        RETURNING sequence, last_message_at
      )
      INSERT INTO messages (
        id, conversation_id, sender_id, client_id, encrypted_body, attachment_id, sequence, created_at
      )
      SELECT ids[i], conversation_ids[i], sender_ids[i], client_ids[i], encrypted_bodies[i],
        attachment_ids[i], sequence, last_message_at
      FROM advanced
      RETURNING id, sequence, created_at INTO stored_id, stored_sequence, stored_at;
    END IF;

    recipient_ids := to_json(member_ids);
    RETURN NEXT;
  END LOOP;

  -- Other instances load and deliver the ids that were stored. `instance_id` delivers its own.
  PERFORM pg_notify(
    'messages_changed', json_build_object('messageIds', ids, 'instanceId', instance_id)::text
  );
END
$$;
