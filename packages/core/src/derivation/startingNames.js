// Name | Arabic name | synonyms. Spellings that differ only by the rules in substances.js need no entry.
const TABLE = `
Paracetamol | باراسيتامول | Acetaminophen; أسيتامينوفين
Amlodipine | أملوديبين | Amlodipin
Amoxicillin | أموكسيسيلين | Amoxycillin
Clavulanic acid | حمض الكلافولانيك | Clavulanate
Diclofenac | ديكلوفيناك
Salbutamol | سالبوتامول | Albuterol
Aspirin | أسبرين | Acetylsalicylic acid
Ascorbic acid | حمض الأسكوربيك | Vitamin C
Colecalciferol | كوليكالسيفيرول | Cholecalciferol; Vitamin D3
`;

export const STARTING_NAMES = TABLE.trim()
  .split('\n')
  .map((line) => {
    const [nameEn, nameAr, synonyms] = line.split('|').map((cell) => cell.trim());
    return { nameEn, nameAr: nameAr || null, synonyms: synonyms?.split('; ') ?? [] };
  });
