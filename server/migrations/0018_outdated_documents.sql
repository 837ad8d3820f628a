-- Version 1.0 made no preview of a PDF.
UPDATE media SET is_outdated = true WHERE mime = 'application/pdf' AND NOT processing;
