export const french = {
  ingredients: `
    abats abricot acide agneau algue aligot amidon aneth anis arôme artichaut asperge assaisonnement baie basilic
    bergamote betterave blette bois bouillon brocoli cacao camomille canard canne canneberge carotte caroube
    carthame cassis câpre cerise cèpe céréale champignon chanvre châtaigne châtaignier chicorée chou ciboulette
    citron citrouille clou colza compote concombre confiture coprah coriandre cornichon couenne courge cuivre
    curcuma datte dinde eau estragon extrait échalote éclat écorce épice épinard farine fenouil fer ferment feuille
    fève fécule figue fleur flocon framboise gelée genièvre germe gibier gingembre girofle gomme gousse goyave
    graine graisse grenade groseille haricot herbe huile iode jus lapin laurier lavande levain légume lin manioc
    marjolaine marron menthe mélasse mélisse miette mouton moût muscade mûre myrtille navet origan oxyde pain
    pamplemousse panais pavot pâte pectine persil pépite pétale piment poire poireau pois poitrine poivre poivron
    potiron poudre poule présure protéine pruneaux pulpe racine radis raisin ratte romarin roquette saccharose
    safran sarriette sauge sel semoule sélénium sirop son substance sucre thé thym truffe vanille viande vinaigre
    vitamine volaille zeste`,
  others: `
    abri acidifiant acidité additif affiné agricole agriculture ainsi air aisselle ajouté aliment alimentaire amer analytique
    anhydre animale animaux antiagglomérant antioxydant antioxygène après arabique aromate aromatique aromatisant
    aromatisé artificiel au autre aux avant avec base bio biologique blanc blanche boisson bon boyau brochette broyé
    brut brute bruyère caramélisé catégorie cendre ces cette chair chaleur choix ciel coagulant colorant commerce
    complet complète concassé concentré conditionné confit conservateur conservation conserver consommer constituant
    contenant contiennent correcteur couleur cristallisé croustillant cru cuit dans de demi des décortiqué
    déshydraté déshydratée distillé dont douce doux du dur emploi en endroit enfant enrobage entier entière entre
    environ est et exhausteur exprimé écrémé édulcorant élaboré élevage élevé émulsifiant épaississant équitable
    éventuel éventuelle être fabriqué fait farci fin fini forme fort fourrage frais fraîche frigo fumé garniture gaz
    gazeuse gazéifiée gélifiant goût gras grasse grillé grillée groupe haché haute humidité inverti iodé issu issue
    jaune jour la laid laine le les lever légère lieu liquide litre lot lumière maigre malin matière mer mélange
    microbien mie minérale mode modifié molle morceau morceaux moulu moulue moyen moyenne naturel naturelle noir
    noire nul nutritionnel obtenu oligo ordinaire origine ou ouverture par partir pas pasteurisé patte pelé personne petit peut
    plante plein poids poivré pour pourcentage précuit préférence préparation procédé produit provenance pur qualité
    que qui raffiné râpé reconstitué régulateur réhydraté ronde rondelle rouge roux rôti saison saturé sauté sauvage
    saveur sec selon servir sèche séché séchée sélectionné soie soit sont soufflé source sous spécialité stabilisant
    sucré supérieure sur surgelé tartiner température tendre teneur terre ton torréfié tous tout traitement tranche
    transformé très un une uniquement utilisation utilise utiliser valeur variable variété vert verte végétal
    végétale végétaux vierge voie voir votre`,
};
