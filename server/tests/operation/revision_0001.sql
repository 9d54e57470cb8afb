-- One account as the first release stored it. Never edit this: later migrations must carry it over.
INSERT INTO users (id, email, password_hash, role, quota_balance)
VALUES ('00000000-0000-4000-8000-000000000001', 'ada@example.com',
  '$argon2id$v=19$m=19456,t=2,p=1$7L6xGH6RKIdJWFn5oke5NQ$b652CmVtziKlCBQB2Q+qnXWuI/vToFf04gvspbGYI0Y',
  'designer', 9);

INSERT INTO fabrics (id, position, active, name, description, search_text, color_family, hex, opacity,
  pattern, fiber, sheen, tile_width_m, tile_height_m, print_colors)
VALUES ('oat-linen', 0, true, 'Oat Linen', '', ' oat linen', 'beige', '#D6C8B0', 'filtering',
  'solid', 'linen', 'matte', 0.2, 0.2, '{}');

INSERT INTO uploads (id, user_id, photo_key, thumbnail_key, width, height)
SELECT id, id, 'photo.jpg', 'photo-thumbnail.jpg', 800, 600 FROM users;

INSERT INTO projects (id, user_id, upload_id, name, search_text, analysis_status, scene_key,
  detected_windows, edits)
SELECT id, id, id, 'Den', 'den', 'succeeded', 'scene.npz',
  '[{"corners": [[0.3, 0.2], [0.7, 0.2], [0.7, 0.7], [0.3, 0.7]], "confidence": 0.9}]',
  '{"windows": [{"corners": [[0.2, 0.2], [0.7, 0.2], [0.7, 0.7], [0.2, 0.7]]}]}'
FROM users;

INSERT INTO generations (id, user_id, project_id, kind, fabric_ids, treatment, heading, mount, length,
  opening_state, hardware_finish, variants, edits, cost, status, outputs, finished_at)
SELECT id, id, id, 'preview', '{oat-linen}', 'drapery', 'pinch_pleat', 'outside', 'floor',
  'open', 'black', 1, '{}', 1, 'succeeded',
  '[{"fabric_id": "oat-linen", "opening_state": "open", "image_key": "preview.jpg",
     "thumbnail_key": "preview-thumbnail.jpg"}]', now()
FROM users;

INSERT INTO payments (id, user_id, store, store_transaction_id, environment, product_id, quantity,
  units, amount_minor, currency, status, refunded_units, revoked_units, needs_completion)
SELECT id, id, 'app_store', '1', 'production', 'credits_10', 1, 10, 499, 'USD', 'completed', 0, 0, false
FROM users;

INSERT INTO quota_events (id, user_id, delta, reason, generation_id, balance_after, at)
SELECT gen_random_uuid(), id, 10, 'purchase', NULL, 10, timestamptz '2027-01-01' FROM users
UNION ALL SELECT gen_random_uuid(), id, -1, 'generation', id, 9, '2027-01-02' FROM users;

INSERT INTO ledger_entries (id, user_id, type, units, description, ref_id, at)
SELECT gen_random_uuid(), id, 'credit', 10, 'Bought 10 credits', id, timestamptz '2027-01-01' FROM users
UNION ALL SELECT gen_random_uuid(), id, 'debit', 1, 'Preview', id, '2027-01-02' FROM users;
