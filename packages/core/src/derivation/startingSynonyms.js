/**
 * Substances that go by several names, as `Name | Arabic name | synonyms`. Spellings that differ only by the rules in
 * spelling.js need no entry.
 */
export const STARTING_SYNONYMS = `
Acetylcysteine | أسيتيل سيستئين | N-acetylcysteine
Aciclovir | أسيكلوفير | Acyclovir
Activated charcoal | فحم منشط | Charcoal
Adrenaline | أدرينالين | Epinephrine; إبينفرين
Alendronic acid | حمض الأليندرونيك | Alendronate
Aluminium hydroxide | هيدروكسيد الألومنيوم | Aluminum hydroxide
Amlodipine | أملوديبين | Amlodipin; أملودبين
Amoxicillin | أموكسيسيلين | Amoxycillin; أموكسيسلين; أموكسسيلين; أموكسيسيللين
Ascorbic acid | حمض الأسكوربيك | Vitamin C; L-ascorbic acid; فيتامين سي; فيتامين ج
Aspirin | أسبرين | Acetylsalicylic acid; حمض أسيتيل الساليسيليك
Azithromycin | أزيثرومايسين | أزيثروميسين
Beclometasone | بيكلوميتازون | Beclomethasone
Bendroflumethiazide | بندروفلوميثيازيد | Bendrofluazide
Benzathine benzylpenicillin | بنزاثين بنزيل بنسلين | Benzathine penicillin; Benzathine penicillin G
Benzylpenicillin | بنزيل بنسلين | Penicillin G
Calcipotriol | كالسيبوتريول | Calcipotriene
Calcium folinate | فولينات الكالسيوم | Leucovorin; Folinic acid
Carbocisteine | كاربوسيستئين | Carboxymethylcysteine
Carmellose | كارميلوز | Carboxymethylcellulose
Cefalexin | سيفاليكسين | Cephalexin; سيفالكسين
Ceftriaxone | سيفترياكسون | سفترياكسون; سيفاترياكسون
Chlorphenamine | كلورفينامين | Chlorpheniramine; كلورفينيرامين
Ciclosporin | سيكلوسبورين | Cyclosporine
Cinchocaine | سينكوكايين | Dibucaine
Ciprofloxacin | سيبروفلوكساسين | سبروفلوكساسين
Clavulanic acid | حمض الكلافولانيك | Clavulanate; كلافولانيك أسيد; كلافولانات; حمض الكلافيولانيك
Colecalciferol | كوليكالسيفيرول | Cholecalciferol; Vitamin D3; فيتامين د3
Colestyramine | كوليستيرامين | Cholestyramine
Cromoglicic acid | حمض الكروموجليسيك | Cromoglicate; Cromolyn
Cyanocobalamin | سيانوكوبالامين
Deferoxamine | ديفيروكسامين | Desferrioxamine
Diclofenac | ديكلوفيناك | ديكلوفينك; دايكلوفيناك
Dicycloverine | ديسيكلوفيرين | Dicyclomine
Dithranol | ديثرانول | Anthralin
Dosulepin | دوسوليبين | Dothiepin
Ergocalciferol | إرجوكالسيفيرول | Vitamin D2
Ergometrine | إرجومترين | Ergonovine
Estradiol | إستراديول | Oestradiol
Ethinylestradiol | إيثينيل إستراديول
Fampridine | فامبريدين | Dalfampridine; 4-aminopyridine
Ferrous sulfate | كبريتات الحديدوز | Iron sulfate; كبريتات الحديد; سلفات الحديد
Folic acid | حمض الفوليك | Vitamin B9; فوليك أسيد
Furosemide | فوروسيميد | Frusemide
Fusidic acid | حمض الفوسيديك | Fusidate; Fucidic acid
Glibenclamide | جليبنكلاميد | Glyburide
Glucose | جلوكوز | Dextrose; دكستروز; ديكستروز
Glycerol | جليسرول | Glycerin; جلسرين
Glyceryl trinitrate | ثلاثي نترات الجليسريل | Nitroglycerin; نيتروجليسرين
Glycopyrronium | جليكوبيرونيوم | Glycopyrrolate
Guaifenesin | جوايفينيسين | Glyceryl guaiacolate
Hyaluronic acid | حمض الهيالورونيك | Hyaluronate; Hyaluronan
Hydrochlorothiazide | هيدروكلوروثيازيد | HCTZ
Hydroxycarbamide | هيدروكسي كارباميد | Hydroxyurea
Hyoscine | هيوسين | Scopolamine
Hyoscine butylbromide | هيوسين بيوتيل بروميد | Hyoscine-N-butylbromide; Butylscopolamine; Scopolamine butylbromide
Hypromellose | هيبروميلوز | Hydroxypropyl methylcellulose
Ibandronic acid | حمض الإيباندرونيك | Ibandronate
Ibuprofen | إيبوبروفين | أيبوبروفن; ابوبروفين
Indometacin | إندوميتاسين | Indomethacin; إندوميثاسين
Isoprenaline | أيزوبرينالين | Isoproterenol
Isosorbide mononitrate | أحادي نترات الأيزوسوربيد | Isosorbide-5-mononitrate
Leuprorelin | ليوبروريلين | Leuprolide
Levocarnitine | ليفوكارنيتين | L-carnitine
Levothyroxine | ليفوثيروكسين | Thyroxine; L-thyroxine
Lidocaine | ليدوكايين | Lignocaine; ليدوكائين; ليدوكين
Meclozine | ميكلوزين | Meclizine
Mecobalamin | ميكوبالامين | Methylcobalamin
Mesalazine | ميسالازين | Mesalamine; 5-aminosalicylic acid; 5-ASA
Metamizole | ميتاميزول | Dipyrone; Analgin
Methylergometrine | ميثيل إرجومترين | Methylergonovine
Metronidazole | ميترونيدازول | مترونيدازول
Mycophenolic acid | حمض الميكوفينوليك | Mycophenolate
Nicotinamide | نيكوتيناميد | Niacinamide
Nicotinic acid | حمض النيكوتينيك | Niacin
Noradrenaline | نورأدرينالين | Norepinephrine
Norethisterone | نوريثيستيرون | Norethindrone
Omeprazole | أوميبرازول | أومبرازول
Oral rehydration salts | أملاح الإرواء الفموي | ORS
Oxybuprocaine | أوكسي بوبروكايين | Benoxinate
Paracetamol | باراسيتامول | Acetaminophen; أسيتامينوفين; براسيتامول; بارسيتامول
Pentoxifylline | بنتوكسيفيلين | Oxpentifylline
Pentoxyverine | بنتوكسيفيرين | Carbetapentane
Pethidine | بيثيدين | Meperidine
Phenobarbital | فينوباربيتال | Phenobarbitone
Phenoxymethylpenicillin | فينوكسي ميثيل بنسلين | Penicillin V
Phytomenadione | فيتوميناديون | Vitamin K1; Phytonadione; Phylloquinone
Povidone-iodine | بوفيدون أيودين | Iodinated povidone
Pyridoxine | بيريدوكسين | Vitamin B6; فيتامين ب6
Retinol | ريتينول | Vitamin A; فيتامين أ
Riboflavin | ريبوفلافين | Vitamin B2; فيتامين ب2
Rifampicin | ريفامبيسين | Rifampin
Risedronic acid | حمض الريزيدرونيك | Risedronate
Salbutamol | سالبوتامول | Albuterol; سالبيوتامول
Simeticone | سيميثيكون | Simethicone; Activated dimeticone
Sodium bicarbonate | بيكربونات الصوديوم | Sodium hydrogen carbonate
Sodium chloride | كلوريد الصوديوم | NaCl
Suxamethonium | سكساميثونيوم | Succinylcholine
Tetracaine | تتراكايين | Amethocaine
Tetracosactide | تتراكوزاكتيد | Tetracosactrin; Cosyntropin
Tetryzoline | تتريزولين | Tetrahydrozoline
Thiamazole | ثيامازول | Methimazole
Thiamine | ثيامين | Vitamin B1; فيتامين ب1
Thioctic acid | حمض الثيوكتيك | Alpha lipoic acid
Thiopental | ثيوبنتال | Thiopentone
Tocopherol | توكوفيرول | Vitamin E; فيتامين هـ
Torasemide | توراسيميد | Torsemide
Tretinoin | تريتينوين | Retinoic acid
Trihexyphenidyl | تريهكسيفينيديل | Benzhexol
Ubidecarenone | يوبيديكارينون | Coenzyme Q10
Urea | يوريا | Carbamide
Ursodeoxycholic acid | حمض أورسوديوكسيكوليك | Ursodiol
Valproic acid | حمض الفالبرويك | Valproate; فالبروات
Water for injection | ماء للحقن | Water for injections
Zoledronic acid | حمض الزوليدرونيك | Zoledronate
`;
