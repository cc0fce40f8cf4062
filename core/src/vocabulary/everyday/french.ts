export const french = {
  ingredients: `
    abats abricot acide agneau algue aligot amidon aneth anis arôme artichaut asperge assaisonnement baie basilic
    betterave blette bois bouillon brocoli cacao camomille canard canne canneberge carotte caroube carthame cassis
    câpre cerise cèpe céréale champignon châtaigne châtaignier chicorée chou ciboulette citron citrouille colza
    compote concombre confiture coriandre cornichon courge cuivre curcuma datte dinde eau estragon extrait échalote
    éclat épice épinard farine fenouil fer ferment feuille fève fécule figue fleur flocon framboise gelée genièvre
    germe gibier gingembre girofle gomme gousse graine graisse groseille haricot herbe huile iode jus lapin laurier
    lavande levain légume lin manioc marjolaine marron menthe mélasse miette moût muscade mûre myrtille navet origan
    pain pamplemousse panais pavot pâte pectine persil pépite piment poire poireau pois poitrine poivre poivron
    potiron poudre poule présure protéine pruneaux pulpe racine radis raisin ratte romarin saccharose safran sauge
    sel semoule sélénium sirop son substance sucre thé thym truffe vanille viande vinaigre vitamine volaille`,
  others: `
    acidifiant acidité additif affiné agricole agriculture ainsi air ajouté aliment alimentaire amer analytique
    anhydre animale animaux antiagglomérant antioxydant antioxygène aromate aromatique aromatisant au autre aux
    avant avec base bio biologique blanc blanche boisson bon boyau brochette broyé brut brute bruyère caramélisé
    cendre ces cette chair ciel coagulant colorant complet complète concassé concentré confit conservateur
    conservation conserver consommer constituant contenant contiennent correcteur cristallisé croustillant cru cuit
    dans de demi des décortiqué déshydraté déshydratée dont doux du dur emploi en endroit enrobage entier entière
    environ est et exhausteur exprimé écrémé édulcorant élaboré élevage élevé émulsifiant épaississant équitable
    éventuel éventuelle fabriqué fait farci fin fini fourrage frais fraîche frigo fumé garniture gaz gazéifiée
    gélifiant goût gras grasse grillé grillée groupe haché humidité inverti iodé issu issue jaune la laid laine le
    les lever lieu liquide litre lot maigre malin matière mer mélange microbien mie minérale mode modifié molle
    morceau morceaux moulu moulue moyen moyenne naturel naturelle noir noire nul nutritionnel origine ou ouverture
    par partir pas pasteurisé pelé petit plante plein poids poivré pour pourcentage précuit préférence préparation
    produit provenance pur qualité que qui raffiné râpé reconstitué réhydraté ronde rondelle rouge roux saison
    saturé sauté sauvage saveur sec selon servir sèche séché séchée sélectionné soie soit sont soufflé source sous
    stabilisant sucré supérieure sur surgelé tartiner température tendre teneur terre ton torréfié tout traitement
    tranche transformé très un une utilise utiliser valeur variable vert verte végétal végétale végétaux vierge voie
    voir votre`,
};
