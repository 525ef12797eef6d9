-- The style that MapLibre's offline packs are made from, as a database that MapLibre can side-load.
-- See "Packs on phones" in docs/MAP.md. To rebuild:
--   rm assets/map/pack-style.db && sqlite3 assets/map/pack-style.db < scripts/map/packStyle.sql
PRAGMA page_size = 512;
PRAGMA user_version = 6;

-- MapLibre's merge reads all five tables.
CREATE TABLE regions (id, definition, description);
CREATE TABLE tiles (id, url_template, pixel_ratio, z, x, y, expires, modified, etag, data, compressed, accessed, must_revalidate);
CREATE TABLE region_tiles (region_id, tile_id);
CREATE TABLE resources (id, url, kind, expires, modified, etag, data, compressed, accessed, must_revalidate);
CREATE TABLE region_resources (region_id, resource_id);

-- Kind 1 is a style.
INSERT INTO resources VALUES (1, 'https://map-areas.invalid/style.json', 1, NULL, 1, NULL, CAST(
  '{"version":8,"sources":{"tiles":{"type":"raster","tileSize":512,"tiles":["https://map-areas.invalid/tiles/{z}/{x}/{y}"]}},"layers":[]}'
AS BLOB), 0, 0, 0);
-- The merge copies only resources that are listed here. With no such region, it adds no pack.
INSERT INTO region_resources VALUES (1, 1);
