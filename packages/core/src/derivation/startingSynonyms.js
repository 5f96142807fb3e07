/**
 * Substances that go by several names, as `Name | Arabic name | synonyms`. Spellings that differ only by the rules in
 * spelling.js need no entry.
 */
export const STARTING_SYNONYMS = `
Acetylcysteine | أسيتيل سيستئين | N-acetylcysteine; N-acetyl-L-cysteine
Aciclovir | أسيكلوفير | Acyclovir
Activated charcoal | فحم منشط | Charcoal
Adrenaline | أدرينالين | Epinephrine; إبينفرين
Albumin | ألبومين | Human albumin
Alendronic acid | حمض الأليندرونيك | Alendronate
Aluminium hydroxide | هيدروكسيد الألومنيوم | Aluminum hydroxide
Amlodipine | أملوديبين | Amlodipin; أملودبين
Amoxicillin | أموكسيسيلين | Amoxycillin; أموكسيسلين; أموكسسيلين; أموكسيسيللين
Arginine | أرجينين | L-arginine
Ascorbic acid | حمض الأسكوربيك | Vitamin C; L-ascorbic acid; فيتامين سي; فيتامين ج
Aspirin | أسبرين | Acetylsalicylic acid; حمض أسيتيل الساليسيليك
Azithromycin | أزيثرومايسين | أزيثروميسين
Beclometasone | بيكلوميتازون | Beclomethasone
Bendroflumethiazide | بندروفلوميثيازيد | Bendrofluazide
Benzathine benzylpenicillin | بنزاثين بنزيل بنسلين | Benzathine penicillin; Benzathine penicillin G
Benzylpenicillin | بنزيل بنسلين | Penicillin G
Biotin | بيوتين | Vitamin B7; Vitamin H
Borax | بوراكس | Sodium borate
Calcipotriol | كالسيبوتريول | Calcipotriene
Calcium folinate | فولينات الكالسيوم | Leucovorin; Folinic acid
Carbocisteine | كاربوسيستئين | Carboxymethylcysteine
Carmellose | كارميلوز | Carboxymethylcellulose; CMC
Cefalexin | سيفاليكسين | Cephalexin; سيفالكسين
Ceftriaxone | سيفترياكسون | سفترياكسون; سيفاترياكسون
Chlorphenamine | كلورفينامين | Chlorpheniramine; كلورفينيرامين
Chorionic gonadotrophin | موجهة الغدد التناسلية المشيمائية | Human chorionic gonadotrophin; HCG
Ciclosporin | سيكلوسبورين | Cyclosporine
Cinchocaine | سينكوكايين | Dibucaine
Ciprofloxacin | سيبروفلوكساسين | سبروفلوكساسين
Clavulanic acid | حمض الكلافولانيك | Clavulanate; كلافولانيك أسيد; كلافولانات; حمض الكلافيولانيك
Clioquinol | كليوكينول | Iodochlorhydroxyquin
Colecalciferol | كوليكالسيفيرول | Cholecalciferol; Vitamin D3; فيتامين د3
Colestyramine | كوليستيرامين | Cholestyramine
Colistimethate | كوليستيميثات | Colistin sulfomethate
Cromoglicic acid | حمض الكروموجليسيك | Cromoglicate; Cromolyn
Cyanocobalamin | سيانوكوبالامين
Cysteine | سيستئين | L-cysteine
Deferoxamine | ديفيروكسامين | Desferrioxamine
Dexpanthenol | ديكسبانثينول | D-panthenol
Diclofenac | ديكلوفيناك | ديكلوفينك; دايكلوفيناك
Dicycloverine | ديسيكلوفيرين | Dicyclomine
Diosmectite | ديوسميكتايت | Dioctahedral smectite
Dithranol | ديثرانول | Anthralin
Docosahexaenoic acid | حمض الدوكوساهيكسانويك | DHA
Dosulepin | دوسوليبين | Dothiepin
Eicosapentaenoic acid | حمض الإيكوسابنتاينويك | EPA
Epoetin alfa | إيبويتين ألفا | Erythropoietin alfa
Ergocalciferol | إرجوكالسيفيرول | Vitamin D2
Ergometrine | إرجومترين | Ergonovine
Estradiol | إستراديول | Oestradiol
Ethanol | إيثانول | Ethyl alcohol
Ethinylestradiol | إيثينيل إستراديول
Fampridine | فامبريدين | Dalfampridine; 4-aminopyridine
Ferric hydroxide polymaltose | هيدروكسيد الحديد بوليمالتوز | Ferric hydroxide polymaltose complex; Iron polymaltose; Iron (III) hydroxide polymaltose; Iron (III) hydroxide polymaltose complex
Ferrous sulfate | كبريتات الحديدوز | Iron sulfate; كبريتات الحديد; سلفات الحديد
Folic acid | حمض الفوليك | Vitamin B9; فوليك أسيد
Furosemide | فوروسيميد | Frusemide
Fusidic acid | حمض الفوسيديك | Fusidate; Fucidic acid
Glibenclamide | جليبنكلاميد | Glyburide
Glucose | جلوكوز | Dextrose; دكستروز; ديكستروز
Glycerol | جليسرول | Glycerin; جلسرين
Glyceryl trinitrate | ثلاثي نترات الجليسريل | Nitroglycerin; GTN; نيتروجليسرين
Glycopyrronium | جليكوبيرونيوم | Glycopyrrolate
Guaifenesin | جوايفينيسين | Glyceryl guaiacolate
Histidine | هيستيدين | L-histidine
Hyaluronic acid | حمض الهيالورونيك | Hyaluronate; Hyaluronan
Hydrochlorothiazide | هيدروكلوروثيازيد | HCTZ
Hydroxycarbamide | هيدروكسي كارباميد | Hydroxyurea
Hyoscine | هيوسين | Scopolamine
Hyoscine butylbromide | هيوسين بيوتيل بروميد | Hyoscine-N-butylbromide; Butylscopolamine; Scopolamine butylbromide
Hypromellose | هيبروميلوز | Hydroxypropyl methylcellulose
Ibandronic acid | حمض الإيباندرونيك | Ibandronate
Ibuprofen | إيبوبروفين | أيبوبروفن; ابوبروفين
Indometacin | إندوميتاسين | Indomethacin; إندوميثاسين
Inositol | إينوزيتول | Myo-inositol
Iron sucrose | سكروز الحديد | Iron sucrose complex; Iron (III) hydroxide sucrose complex; Ferric hydroxide saccharate complex
Isoleucine | أيزوليوسين | L-isoleucine
Isoprenaline | أيزوبرينالين | Isoproterenol
Isopropyl alcohol | كحول أيزوبروبيلي | Isopropanol
Isosorbide mononitrate | أحادي نترات الأيزوسوربيد | Isosorbide-5-mononitrate
Leucine | ليوسين | L-leucine
Leuprorelin | ليوبروريلين | Leuprolide
Levocarnitine | ليفوكارنيتين | L-carnitine
Levothyroxine | ليفوثيروكسين | Thyroxine; L-thyroxine
Lidocaine | ليدوكايين | Lignocaine; ليدوكائين; ليدوكين
Liquid paraffin | بارافين سائل | Paraffin oil; Mineral oil; Paraffinum liquidum
Liquorice | عرق السوس | Licorice
Lysine | لايسين | L-lysine
Meclozine | ميكلوزين | Meclizine
Mecobalamin | ميكوبالامين | Methylcobalamin
Menotrophin | مينوتروفين | Human menopausal gonadotrophin; HMG
Mesalazine | ميسالازين | Mesalamine; 5-aminosalicylic acid; 5-ASA
Metamizole | ميتاميزول | Dipyrone; Analgin
Methenamine | ميثينامين | Hexamine
Methionine | ميثيونين | L-methionine
Methylergometrine | ميثيل إرجومترين | Methylergonovine
Methylsulfonylmethane | ميثيل سلفونيل ميثان | MSM
Metronidazole | ميترونيدازول | مترونيدازول
Mycophenolic acid | حمض الميكوفينوليك | Mycophenolate
Nicotinamide | نيكوتيناميد | Niacinamide
Nicotinic acid | حمض النيكوتينيك | Niacin
Noradrenaline | نورأدرينالين | Norepinephrine
Norethisterone | نوريثيستيرون | Norethindrone
Normal immunoglobulin | جلوبيولين مناعي بشري | Human normal immunoglobulin; Normal human immunoglobulin
Omeprazole | أوميبرازول | أومبرازول
Oral rehydration salts | أملاح الإرواء الفموي | ORS
Oxetacaine | أوكسيتاكايين | Oxethazaine
Oxybuprocaine | أوكسي بوبروكايين | Benoxinate
Pantothenic acid | حمض البانتوثينيك | Vitamin B5
Paracetamol | باراسيتامول | Acetaminophen; أسيتامينوفين; براسيتامول; بارسيتامول
Pentoxifylline | بنتوكسيفيلين | Oxpentifylline
Pentoxyverine | بنتوكسيفيرين | Carbetapentane
Pethidine | بيثيدين | Meperidine
Phenobarbital | فينوباربيتال | Phenobarbitone
Phenoxymethylpenicillin | فينوكسي ميثيل بنسلين | Penicillin V
Phenylalanine | فينيل ألانين | L-phenylalanine
Phytomenadione | فيتوميناديون | Vitamin K1; Phytonadione; Phylloquinone
Povidone-iodine | بوفيدون أيودين | Iodinated povidone
Pramocaine | براموكايين | Pramoxine
Pyridoxine | بيريدوكسين | Vitamin B6; فيتامين ب6
Retinol | ريتينول | Vitamin A; فيتامين أ
Riboflavin | ريبوفلافين | Vitamin B2; فيتامين ب2
Rifampicin | ريفامبيسين | Rifampin
Risedronic acid | حمض الريزيدرونيك | Risedronate
Rutoside | روتوسيد | Rutin
Salbutamol | سالبوتامول | Albuterol; سالبيوتامول
Serrapeptase | سيرابيبتاز | Serratiopeptidase
Simeticone | سيميثيكون | Simethicone; Activated dimeticone
Sodium bicarbonate | بيكربونات الصوديوم | Sodium hydrogen carbonate
Sodium chloride | كلوريد الصوديوم | NaCl
Sodium citrate | سترات الصوديوم | Trisodium citrate
Soft paraffin | فازلين | Petrolatum; Petroleum jelly; White soft paraffin; Vaseline
Suxamethonium | سكساميثونيوم | Succinylcholine
Tetracaine | تتراكايين | Amethocaine
Tetracosactide | تتراكوزاكتيد | Tetracosactrin; Cosyntropin
Tetryzoline | تتريزولين | Tetrahydrozoline
Thiamazole | ثيامازول | Methimazole
Thiamine | ثيامين | Vitamin B1; فيتامين ب1
Thioctic acid | حمض الثيوكتيك | Alpha lipoic acid
Thiopental | ثيوبنتال | Thiopentone
Threonine | ثريونين | L-threonine
Tocopherol | توكوفيرول | Vitamin E; Alpha tocopherol; Tocopheryl; Alpha tocopheryl; فيتامين هـ
Torasemide | توراسيميد | Torsemide
Tretinoin | تريتينوين | Retinoic acid
Triclosan | تريكلوسان | Irgasan
Trihexyphenidyl | تريهكسيفينيديل | Benzhexol
Tryptophan | تريبتوفان | L-tryptophan
Tyrosine | تيروزين | L-tyrosine
Ubidecarenone | يوبيديكارينون | Coenzyme Q10; CoQ10
Urea | يوريا | Carbamide
Ursodeoxycholic acid | حمض أورسوديوكسيكوليك | Ursodiol
Valine | فالين | L-valine
Valproic acid | حمض الفالبرويك | Valproate; فالبروات
Water for injection | ماء للحقن | Water for injections
Zoledronic acid | حمض الزوليدرونيك | Zoledronate
`;
