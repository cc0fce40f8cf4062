import type { Subject } from '../types';

export const fish: Subject = {
  names: {
    en: `fish*, anchovy, tuna~, albacore, skipjack, yellowfin, bonito, salmon*, sockeye, cod, haddock, pollock, pollack, hake, hoki, whiting, saithe, coley, plaice, sole?, flounder, halibut, turbot, trout, herring, kipper, sardine, pilchard, sprat, brisling, mackerel, saury, tilapia, pangasius, basa?, swai, bass, seabass, bream, seabream, snapper, grouper, mullet, mahi, marlin, shark, perch, pike, carp, eel, smelt, capelin, menhaden, sturgeon, whitebait, orange roughy, arctic char, caviar, roe, surimi, katsuobushi, isinglass, nam pla, garum, lox, gravlax, taramasalata, skate?, john dory, swordfish, tilefish, scad, gurnard, ling?, pouting, barramundi, milkfish, wahoo, dory?, gadus, thunnus, oncorhynchus, katsuwonus, clupea, scomber, engraulis, merluccius, theragra, micromesistius, nemipterus, lophius, grenadier, conger, burbot, dentex, porgy, garpike, pomfret, tobiko`,
    fr: `poisson, anchois, thon, saumon, cabillaud, morue, églefin, aiglefin, colin, merlu, merlan, lieu noir/jaune, truite, hareng, maquereau, maquereaux, limande, flétan, lotte, dorade, daurade, brochet, espadon, anguille, rouget, rascasse, grondin, congre, lompe, esturgeon, requin, listao, tarama, filet de bar/sole/lieu, loup de mer, nuoc mam, carrelet, plie?, baudroie, omble, vivaneau, tacaud, chinchard, lingue?, mérou, carpe, capelan, sébaste, perche?, panga, lieu d'alaska, bar commun/rayé, bar de ligne, bar cru, loup atlantique/tacheté, brème, pageot, éperlan, brandade, flet?, hoku, raie?`,
    de: `fisch*, sardelle, anchovis, lachs*, kabeljau, dorsch, seehecht, hecht, forelle, hering*, matjes, makrele, sprotte, scholle, heilbutt, barsch*, zander, karpfen, aal?, kaviar, rogen, haifisch, schwertfisch, seezunge, seeteufel, saibling, wittling, brasse?, meerbrasse, bückling, thun?, seewolf, goldbutt, steinbutt, knurrhahn, köhler?, lodde?, meeraal, rollmops`,
    es: `pescado, anchoa, boquerón, boquerones, atún, atunes, bacalao, merluza, abadejo, trucha, arenque, sardina, sardinilla, caballa, jurel, melva, lubina, dorada?, lenguado, rape?, pez, anguila, huevas, tiburón, emperador, congrio, corvina, perca, mero?, rodaballo, besugo, cazón, verdel, espadín, pescadilla, mojama, anchoveta, gallineta, solla?, faneca, salvelino, pijota, bacaladilla, ventresca`,
    it: `pesce, pesci, acciuga, acciughe, alici, tonno, tonnetto, salmone, merluzzo, baccalà, stoccafisso, nasello, trota, aringa, aringhe, sarde, sgombro, sgombri, branzino, spigola, orata, sogliola, platessa, bottarga, caviale, pangasio, cernia, dentice, squalo, rana pescatrice, merlango, grongo, salmerino, eglefino`,
    vi: `cá, nước mắm, mắm nêm/cá, cá cơm/ngừ/hồi/thu/nục/basa/tra/trích/mòi, lươn!`,
    inci: `piscum, pisces, gadi, salmo`,
    other: `peixe, atum, bacalhau, sardinha, salmão, tonijn, zalm, ansjovis, ryby, ryba, łosoś, tuńczyk, śledź, ikan, haring`,
  },
  unspecified: { en: `marine oil`, vi: `mắm!`, fr: `fumet, huile marine` },
  implied: { fr: `lieu, loup` },
  lookalikes: {
    en: `shellfish, crayfish, crawfish, cuttlefish, shell/cuttle/cray fish, salmonella, sole source/distributor/importer/agent, lime caviar, mullet bean`,
    fr: `caviar d'aubergine, citron caviar, caviar de tomate, groseille à maquereau/maquereaux`,
    de: `tintenfisch, lachsschinken, flachs`,
    es: `rape seed`,
    vi: `cà chua/rốt/tím/phê/ri/pháo, ca cao, diếp/giấp/dấp cá, mắc ca, cá nhân, tất/giá cả, mắm tôm/ruốc/tép`,
  },
  groupNames: { en: `fish, seafood, sea food`, fr: `poisson`, vi: `cá, hải sản, đồ biển` },
};
