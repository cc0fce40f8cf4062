import type { Subject } from '../types';

export const milk: Subject = {
  names: {
    en: `milk*, dairy, buttermilk, butterfat, butteroil, ghee, whey*, casein*, caseinate, lactose, lactalbumin, lactoglobulin, lactoferrin, colostrum, curd, yogurt, yoghurt, yogourt, kefir, kephir, skyr, quark, labneh, khoa, half and/& half, dulce de leche,
cheese*, cheddar, mozzarella, parmesan, parmigiano, grana padano, pecorino, romano cheese, provolone, asiago, fontina, gorgonzola, mascarpone, ricotta, burrata, scamorza, taleggio, stracchino, emmental, emmentaler, gruyère, gouda, edam, maasdam, brie, camembert, roquefort, stilton, feta, halloumi, paneer, manchego, havarti, colby, monterey jack, muenster, neufchatel, red leicester, wensleydale, cotija, milk chocolate, pepper jack, jarlsberg, tilsit, bryndza, caerphilly, kashkaval, double gloucester, romano?, ghi?, smetana, lactoalbumin, dahi, lassi, ayran, mawa, khoya, malai, kulfi, chhena, recaldent`,
    fr: `lait~, laitier, laitière, lacté, lactée, lactosérum, babeurre, caséine, fromage, fromagère, yaourt, comté, reblochon, raclette, beaufort, cantal, mimolette, tomme, chantilly, crème fraîche, chocolat au lait, grasse butyrique/lactique, graisse butyrique, faisselle, vacherin, morbier, maroilles, munster, livarot, chaource, crottin, fourme, saint nectaire/marcellin, ossau iraty, bleu d'auvergne, chèvre frais, bûche de chèvre, petit suisse, caillé, cancoillotte, brousse?, brocciu, époisses, coulommiers, picodon, laguiole, bleu de bresse/gex, laitage, lactoprotéine, protéine lactique, protéine de sérum, huile butyrique, rocamadour`,
    de: `milch*, molke*, sahne*, rahm*, käse*, kaese*, joghurt, jogurt, schmand, topfen, laktose, kasein*, butterreinfett, butterschmalz, molken*, edamer, tilsiter, rohmilch, greyerzer, appenzeller, leerdammer, obers, schlagobers, limburger, nidel, nidle`,
    es: `leche~, lácteo, láctea, lactosa, lactosuero, suero, caseína, caseinato, mantequilla, nata, mazada, queso~, requesón, cuajada, yogur, grasa butírica/láctica, crema batida/doble, lactoalbúmina, cajeta, jocoque, idiazábal, cabrales, arequipe`,
    it: `latte~, latticello, latticini, lattiero, lattosio, siero, caseinati, panna, formaggio, formaggi, fontal, gruviera, caciocavallo, caciotta, robiola, crescenza, provola, fiordilatte, squacquerone, montasio`,
    vi: `sữa, bơ, phô/pho mai/mát, phomai, kem tươi/béo, váng sữa, sữa bột/tươi/bò/đặc/chua/gầy/nguyên, bột/đạm sữa`,
    inci: `lac?, lactis proteinum/lipida, butyrum`,
    other: `leite, manteiga, queijo, iogurte, requeijão, melk*, kaas*, boter, roomboter, slagroom, weipoeder,  mlek*, mlecz*, masło, śmietan*, serwatk*, laktoza, twaróg, susu, mjölk*, mælk*, maito*, mléko, lapte, süt, молок*, молоч*, maślanka, serek`,
  },
  foodNames: {
    en: `butter, cream~`,
    fr: `beurre, crème?`,
    es: `crema de leche, crema ácida/agria/fresca`,
    it: `burro`,
  },
  implied: { fr: `chèvre, abondance`, es: `crema, manteca`, it: `grana` },
  exempt: { en: `lactitol` },
  unspecified: { en: `creamer`, vi: `kem!` },
  lookalikes: {
    en: `coconut/coco/almond/soy/soya/oat/rice/cashew/hazelnut/nut/hemp/pea/plant/vegan/soybean milk/cream/yogurt/yoghurt/cheese,
cocoa/cacao/coco/coca/shea/peanut/nut/almond/cashew/hazelnut/pistachio/pecan/walnut/macadamia/coconut/seed/kernel/sunflower/sesame/soy/mango/apple/fruit/illipe/kokum/sal/cupuacu/vegan butter,
butter bean/lettuce/squash, butternut, butterfly, butterhead, buttercup, milk thistle, coconutmilk, soymilk, oatmilk, cream of tartar/coconut/wheat/rice, cream style, cream soda, bean/soy/soya/soybean curd, body/cleansing/sun milk, non dairy creamer, milkfish`,
    fr: `lait/crème de/d coco/soja/riz/amande/avoine/noisette/cajou, lait/crème de noix de coco, beurre de/d cacao/karité/cacahuète/arachide/amande/coco/cajou/noisette, beurre cacao, crème de cassis/marron/tartre/mûre/pruneaux/vinaigre/sésame/menthe, crème balsamique, haricot beurre, lait corporel/démaquillant/solaire/hydratant, laitue, laitance, crème de cacao`,
    de: `kokos/kokosnuss/soja/hafer/mandel/reis milch/sahne/joghurt/creme, kakao/shea/erdnuss/mandel butter, kakaobutter, milchsäure, milchsauer, milchsaeure, milch säure, leberkäse, fleischkäse, rahmen, butterpilz, butternuss, milchsäuerung, milch säuerung, kokos butter, butter bohne/pilz/nuss`,
    es: `leche de coco/soja/soya/almendra/arroz/avena, mantequilla de cacao/maní/cacahuete/cacahuate/almendra, nata de coco, dientes de leche`,
    it: `latte di cocco/soia/mandorla/mandorle/riso/avena, burro di/d cacao/arachidi/karité/mandorle/cocco, burro cacao, latte detergente/corpo, burro di mango`,
    vi: `sữa dừa/gạo/hạt/tắm, sữa đậu nành, sữa hạnh nhân, sữa yến mạch, sữa ong chúa, sữa rửa mặt, vú sữa, bơ ca cao, bơ cacao/lạc, bơ đậu phộng, bơ thực vật, bơ hạt mỡ, quả/trái bơ, kem dừa, bột sữa dừa/gạo, bột sữa đậu nành, bổ sung/dưỡng, thịt/mỡ/xương/gân/vị/khô bò, công/tuyên bố`,
    inci: `lac resin/dye, gum lac`,
    other: `leite de coco, manteiga de cacau, melkzuur, kokosmelk, mlekowy, mlekowego, cacaoboter`,
  },
  groupNames: {
    en: `milk, dairy, cow milk, cow's milk, milk protein, cow's milk protein, lactose, cmpa`,
    fr: `lait`,
    vi: `sữa, sữa bò, đạm sữa bò, đạm bò`,
  },
};
