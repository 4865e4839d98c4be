DROP VIEW photo_references;
DROP TABLE photos;
