import type { Subject } from '../types';

/** The EU's eight, and pine nuts as in the US. Coconut, chestnut, shea and nutmeg are not tree nuts in either. */
export const treeNuts: Subject = {
  names: {
    en: `nut~, treenut, almond*~, hazelnut, hazel nut, filbert, cobnut, walnut*, cashew*, pecan*, pistachio, macadamia, brazilnut, brazils!, pinenut, pine kernel, pignoli, heartnut, marzipan, frangipane, gianduja, nutella, amaretti, badam, kaju, shelled fruit`,
    fr: `noix, fruit à/en coque/écale~, fruit coque, fruits secs à coque, amande, noisette, cajou, pécan, pacane, pistache, pignon, aveline, massepain, pralin`,
    de: `nuss*, nüsse*, nuesse, schalenfrüchte, schalenfrucht, schalenfruechte, schalenobst, mandel*, haselnuss, haselnüsse, walnuss, walnüsse, baumnuss, baumnüsse, paranuss, paranüsse, pekannuss, kaschu*, pistazie, pinienkern, nougatcreme, nugat`,
    es: `nuez, nueces, fruto seco, fruto de/con cáscara, fruta de/con cáscara, almendra, avellana, anacardo, marañón, merey, cayú, castaña de cajú/pará, pacana, pecana, pistacho, alfóncigo, piñón, piñones, mazapán`,
    it: `noce, noci, frutta a/con/in guscio, frutta secca, frutti a guscio, mandorla, mandorle, nocciola, nocciole, anacardi, pistacchio, pistacchi, pinoli, pinolo, marzapane, gianduia`,
    vi: `hạnh nhân, hạt/nhân điều, điều rang/nhân/muối, óc chó, hạt phỉ, dẻ cười, mắc ca, macca, hồ đào, hạt thông, hạt cây, quả hạch, các loại hạt, hại điều`,
    inci: `amygdalus, prunus dulcis, almondamide, corylus, juglans, anacardium, bertholletia, carya illinoensis/illinoinensis, pistacia vera, macadamiate, pinus pinea/koraiensis/sibirica kernel/seed`,
    other: `amêndoa, avelã, nozes, castanha de/do caju/pará, noten, hazelnoot, hazelnoten, amandel*, walnoot, walnoten, migdał*, laskowe, laskowych, orzechy, orzechów`,
  },
  unspecified: { en: `praline, nougat`, es: `turrón`, it: `torrone, amaretto`, fr: `fruits secs` },
  implied: { vi: `điều` },
  lookalikes: {
    en: `tiger/shea/kola/cola/coco/pea/monkey/ground/betel/grape/beer/soy/corn nut, nut meg, coconut, nutmeg, butternut, chestnut, doughnut, donut,  nutshell`,
    fr: `noix de/du coco/muscade/kola/cola/karité/jambon/veau/boeuf/pétoncle/palme, noix muscade/coco, noix de saint/st jacques, noix saint/st jacques, noix d'épaule, amande de mer, amande d'abricot, amande de noyau/karité, pommes noisettes, beurre noisette`,
    de: `muskatnuss, muskatnüsse, kokosnuss, kokosnüsse, kolanuss, colanuss, erdmandel, sheanuss, butternuss, genuss, tigernuss, muskat/kokos/kola/erd nuss/nüsse, butternuss kürbis`,
    es: `nuez moscada, nuez de coco/cola/kola, almendra de palma`,
    it: `noce/noci moscata/moscate, noce/noci di cocco/cola, denocciolate, denocciolati, snocciolate, nocciolo`,
    vi: `màu hạt điều, dầu màu điều, hạt điều màu/đỏ`,
    inci: `shea ) nut, parkii nut`,
    other: `orzechy/orzechów ziemne/ziemnych/arachidowe/arachidowych`,
  },
  groupNames: { en: `nut, tree nut, treenut`, fr: `fruits à coque`, vi: `hạt, các loại hạt, hạt cây, quả hạch` },
};
