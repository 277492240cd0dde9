export const REGION = "europe-west1";

export const LANGUAGES = ["en", "es", "fr", "it", "de", "ru", "ko"];
export const SOURCE_LANGUAGE = "es";
export const TARGET_LANGUAGES = LANGUAGES.filter((language) => language !== SOURCE_LANGUAGE);

// The order is stored: an allergen's index is its bit in an allergen mask.
export const ALLERGENS = [
	"gluten",
	"crustaceans",
	"eggs",
	"fish",
	"peanuts",
	"soy",
	"milk",
	"nuts",
	"celery",
	"mustard",
	"sesame",
	"sulphites",
	"lupin",
	"molluscs",
];

export const MOODS = ["cosy", "romantic", "lively", "quick_bite", "healthy", "treat", "local"];
export const COLLECTIONS = ["locals", "fine_dining"];
export const PRICE_LEVELS = [1, 2, 3, 4];

export const CUISINES = [
	"catalan",
	"tapas",
	"seafood",
	"paella",
	"mediterranean",
	"spanish",
	"japanese",
	"italian",
	"korean",
	"indian",
	"mexican",
	"french",
	"middle_eastern",
	"basque",
	"vegetarian",
	"grill",
	"burgers",
	"cafe",
	"chinese",
	"thai",
	"peruvian",
];

export const PORTIONS = ["tapa", "half", "glass"];
export const PRICE_UNITS = ["dish", "person", "kilo", "piece"];
