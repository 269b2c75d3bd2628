CREATE TABLE menu_days (
  date date NOT NULL,
  hall_id text NOT NULL,
  closed boolean NOT NULL DEFAULT false,
  hours jsonb NOT NULL DEFAULT '[]',
  fetched_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Changes with every import of this day, so that an answer built from it can be kept until then.
  revision uuid NOT NULL DEFAULT gen_random_uuid(),
  PRIMARY KEY (date, hall_id)
);
CREATE TRIGGER menu_days_changed AFTER INSERT OR UPDATE OR DELETE ON menu_days
  EXECUTE FUNCTION announce_change();

-- NULL means unknown: for a number it is not 0, and for allergens it is not an empty list.
CREATE TABLE menu_items (
  id uuid PRIMARY KEY,
  date date NOT NULL,
  hall_id text NOT NULL,
  position integer NOT NULL,
  meal text NOT NULL CHECK (meal IN ('breakfast', 'lunch', 'dinner')),
  meal_label text,
  station text NOT NULL,
  name text NOT NULL,
  portion text,
  part text NOT NULL,
  kcal integer,
  protein_g double precision,
  carbs_g double precision,
  fat_g double precision,
  nutrition jsonb NOT NULL,
  allergens text[],
  ingredients text NOT NULL,
  tags text[] NOT NULL,
  FOREIGN KEY (date, hall_id) REFERENCES menu_days ON DELETE CASCADE
);
CREATE INDEX menu_items_by_day ON menu_items (date, hall_id, position);
