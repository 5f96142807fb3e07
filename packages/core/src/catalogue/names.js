const inLanguage = (language, english, arabic) => (language === 'ar' ? arabic || english : english || arabic);

/** A name that is missing in one language shows in the other. */
export const tradeNameOf = (product, language) => inLanguage(language, product.tradeNameEn, product.tradeNameAr);

/** The name of a scientific name, agency, manufacturer or term. */
export const nameOf = (record, language) => inLanguage(language, record.nameEn, record.nameAr);
