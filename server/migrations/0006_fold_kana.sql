-- Search keys fold katakana to hiragana, as toSearchKey does.
DO $$
DECLARE
	katakana constant text := 'ァアィイゥウェエォオカガキギクグケゲコゴサザシジスズセゼソゾタダチヂッツヅテデトドナニヌネノハバパヒビピフブプヘベペホボポマミムメモャヤュユョヨラリルレロヮワヰヱヲンヴヵヶヽヾ';
	hiragana constant text := 'ぁあぃいぅうぇえぉおかがきぎくぐけげこごさざしじすずせぜそぞただちぢっつづてでとどなにぬねのはばぱひびぴふぶぷへべぺほぼぽまみむめもゃやゅゆょよらりるれろゎわゐゑをんゔゕゖゝゞ';
	pattern constant text := '[' || katakana || ']';
BEGIN
	UPDATE "projects" SET "search_key" = translate("search_key", katakana, hiragana) WHERE "search_key" ~ pattern;
	UPDATE "folders" SET "search_key" = translate("search_key", katakana, hiragana) WHERE "search_key" ~ pattern;
	UPDATE "assets" SET
		"search_key" = translate("search_key", katakana, hiragana),
		"field_search_key" = translate("field_search_key", katakana, hiragana)
	WHERE "search_key" ~ pattern OR "field_search_key" ~ pattern;
END $$;
