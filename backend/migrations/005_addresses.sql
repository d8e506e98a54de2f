-- Imported public address data. It names no person, so it is neither encrypted nor partly hidden.
-- Every text is in the normal form of features/geocoding/words.js. A place is town|district|region|postcode.
create table streets (
  street text collate "C" not null,
  place text collate "C" not null,
  primary key (street, place)
);

-- The flats of one house are one row, whose box holds all their points. `area` is a square of about 1 km: it
-- keeps apart namesakes whose files give no town, while a corrected point replaces the old one.
create table houses (
  street text collate "C" not null,
  place text collate "C" not null,
  number text collate "C" not null,
  area integer not null,
  south double precision not null,
  north double precision not null,
  west double precision not null,
  east double precision not null,
  imported_at timestamptz not null,
  primary key (street, place, number, area)
);

grant select on streets, houses to meter_staff, meter_map_user;
