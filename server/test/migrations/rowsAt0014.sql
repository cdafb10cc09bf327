-- Rows as a server with migrations 0001 to 0014 stored them. The triggers add the derived ones.
DO $$
DECLARE
  created_at timestamptz = '2027-04-25T01:30:00Z';
  user_id uuid = '00000000-0000-4000-8000-000000000001';
  group_id uuid = '00000000-0000-4000-8000-000000000002';
  captain_id uuid = '00000000-0000-4000-8000-000000000003';
  guest_id uuid = '00000000-0000-4000-8000-000000000004';
  poll_id uuid = '00000000-0000-4000-8000-000000000005';
  game_id uuid = '00000000-0000-4000-8000-000000000006';
  match_id uuid = '00000000-0000-4000-8000-000000000007';
BEGIN
  INSERT INTO users (id, auth_id, email, display_name, plan, created_at)
  VALUES (user_id, 'email:rohan@example.com', 'rohan@example.com', 'Rohan Kulkarni', 'club', created_at);

  INSERT INTO sessions (token_hash, user_id, expires_at)
  VALUES (encode(sha256('stored-token'), 'hex'), user_id, '2027-10-01T00:00:00Z');

  INSERT INTO groups (id, name, sport, invite_code, upi_id, owner_id, created_at)
  VALUES (group_id, 'Baner Football', 'football', 'K7M4QX', 'rohan@okbank', user_id, created_at);

  INSERT INTO memberships (id, group_id, user_id, guest_name, role, joined_at, archive_reason)
  VALUES (captain_id, group_id, user_id, NULL, 'captain', created_at, NULL),
    (guest_id, group_id, NULL, 'ओंकार "OJ"', 'guest', created_at, 'removed');

  INSERT INTO polls (id, group_id, author_id, question, options, created_at)
  VALUES (poll_id, group_id, captain_id, 'Where next?', '{Baner,Pashan}', created_at);
  INSERT INTO votes VALUES (poll_id, user_id, 1, created_at);

  INSERT INTO games (id, group_id, sport, venue, starts_at, status, collector_id, collector_upi_id,
    created_by, created_at)
  VALUES (game_id, group_id, 'football', 'Green Box Turf', created_at, 'completed', captain_id,
    'rohan@okbank', user_id, created_at);

  INSERT INTO matches (id, group_id, game_id, sport, team_a, team_b, rules_json, players,
    entered_live, status, winner, result_text, scores, scorer_id, created_at)
  VALUES (match_id, group_id, game_id, 'football', 'Chargers', 'Kings', '{}', '[]', false,
    'completed', 'A', 'Chargers won 2–0', '{}', captain_id, created_at);
  INSERT INTO match_players (group_id, match_id, membership_id, team, result, figures)
  VALUES (group_id, match_id, captain_id, 'A', 'won', '{"goalCount": 2}');
  UPDATE matches SET player_of_match_id = captain_id;

  INSERT INTO notifications (user_id, group_id, type, title, body, subject, created_at, push_due_at)
  VALUES (user_id, group_id, 'game_changed', 'New venue', 'Baner Football', '{}', created_at, created_at);
END $$;
