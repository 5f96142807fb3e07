export { countryKey, countryLabel } from './countries.js';
export { equivalentsOf, whyNoEquivalents } from './equivalents.js';
export { FORMS, formFamilyOf, INJECTED_ROUTES } from './forms.js';
export { formKindOf, formLabel, packLabel, perLabel, releaseLabel, routeLabel, unitLabel } from './labels.js';
export { likeKey, rounded, SPOONFUL_ML, unitPriceOf } from './measures.js';
export { SALT_NAMES } from './saltNames.js';
export { ingredientsOf, strengthLabel } from './strengthLabels.js';
export { variantsOf } from './variants.js';
