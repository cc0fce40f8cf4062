import type { Subject } from '../types';

/** Crustaceans and molluscs. */
export const seafood: Subject = {
  names: {
    en: `crustacean, crustacea, shellfish, shell fish, seafood, mollusc, mollusk, shrimp*, prawn*, crab, crabmeat, lobster, crayfish, crawfish, langoustine, langostino, scampi, krill, clam, quahog, mussel, oyster*, scallop, cockle, whelk, winkle, conch, abalone, squid*, calamari, octopus, cuttlefish, cuttle fish, snail, escargot, yabby, limpet, geoduck, sea urchin, belacan, terasi, penaeus, litopenaeus, pandalus, crangon, mytilus, crassostrea, dosidicus, loligo, cephalopod, homarus, nephrops, panulirus, procambarus, parapenaeopsis, penaeidae, illex, uroteuthis, sepiella, eledone, haliotis, paratapes, pecten`,
    fr: `crustacé, mollusque, fruit de mer, coquillage, crevette, crabe, tourteau?, homard, langouste, écrevisse, moule, huître, palourde, pétoncle, saint/st jacques, bulot, bigorneau, calmar, calamar, encornet, seiche, poulpe, pieuvre, amande de mer, araignée de mer, oursin, céphalopode`,
    de: `krebs*, krustentier, schalentier, weichtier, meeresfrüchte, garnele, krabbe*, hummer, muschel*, auster?, austern, tintenfisch, kalmar*, krake, sepien, oktopus, weinbergschnecke, languste, kaisergranat`,
    es: `crustáceo, molusco, marisco, gamba, gambón, camarón, camarones, cigala, cangrejo, centollo, nécora, langosta, bogavante, mejillón, mejillones, almeja, berberecho, ostra, ostión, ostiones, vieira, zamburiña, navaja, calamares, chipirón, chipirones, pota?, potón, sepia, jibia, pulpo, caracol, caracoles, carabinero, buey de mar, cefalópodo, volandeira, concha de abanico, percebe, quisquilla, coquina`,
    it: `crostacei, crostaceo, molluschi, mollusco, frutti di mare, gambero, gamberi, gamberetto, gamberetti, gamberoni, mazzancolle, granchio, aragosta, astice, cozza, cozze, vongola, vongole, ostrica, ostriche, capesante, calamaro, totano, totani, seppia, seppie, polpo, moscardini, lumache, mitili, mitilo, chiocciola, scampo`,
    vi: `hải sản, giáp xác, nhuyễn thể, thân mềm, tôm, tép!, cua, thịt/bột/gạch/chả/càng/súp cua, cua biển/đồng, ghẹ, rạm!, mực, bạch tuộc, nghêu, ngao, sò!, ốc!, hàu!, hến!, vẹm!, bào ngư, động vật có vỏ, hải sâm, thịt trai, dầu/sốt hào, mắm ruốc/tép, sò điệp/huyết, ruốc khô/biển, tôm khô/tươi/sú, bột/mắm tôm, mực ống/khô`,
    inci: `chitin, chitosan, ostrea, mytilus, helix aspersa`,
    other: `camarão, schaaldieren, weekdieren, garnalen, skorupiaki, mięczaki, krewetki`,
  },
  unspecified: { vi: `ruốc!` },
  implied: { fr: `coque`, vi: `trai!` },
  lookalikes: {
    en: `oyster mushroom/plant, lobster mushroom, crab apple, crabapple, scalloped, scallion`,
    fr: `moulé/moulée/moulu à la louche, moule à gâteau/cake, tourteau de`,
    de: `austernpilz, austernseitling, muschelnudel`,
    es: `seta/hongo ostra, seta de ostra, champiñón ostra`,
    vi: `nấm sò, nấm bào ngư, rau càng cua, của!, phẩm/quyền/dẫn của, mức độ/năng, mục đích`,
  },
  groupNames: {
    en: `seafood, sea food, shellfish, shell fish, crustacean, mollusc, mollusk`,
    vi: `hải sản, đồ biển, giáp xác`,
  },
};
