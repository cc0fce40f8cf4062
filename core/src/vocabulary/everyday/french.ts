export const french = {
  ingredients: `
    abricot acide agneau aligot amidon arôme artichaut asperge basilic betterave blette bouillon brocoli cacao
    canard canne carotte cassis câpre cerise céréale champignon châtaigne chou ciboulette citron citrouille colza
    compote concombre confiture coriandre cornichon courge curcuma datte dinde eau estragon extrait échalote épice
    épinard farine fenouil ferment feuille fève fécule figue fleur flocon framboise genièvre gingembre girofle gomme
    gousse graine graisse groseille haricot herbe huile jus lapin laurier levain légume lin manioc marron menthe
    miette moût muscade mûre myrtille navet origan pain pamplemousse pâte pectine persil piment poire poireau pois
    poivre poivron potiron poudre présure protéine pruneaux pulpe radis raisin romarin safran sel semoule sirop son
    sucre thé thym vanille viande vinaigre vitamine volaille`,
  others: `
    acidifiant acidité affiné agricole agriculture ainsi ajouté aliment alimentaire amer antioxydant aromate
    aromatique au aux avant avec base bio biologique blanc blanche boisson bon boyau broyé cette chair ciel colorant
    complet complète concassé concentré confit conservateur conservation conserver contenant correcteur cru cuit
    dans de demi des déshydraté déshydratée doux du dur en enrobage entier entière est et écrémé élevé émulsifiant
    épaississant équitable éventuel éventuelle fabriqué fait farci fin fourrage frais fraîche fumé garniture
    gélifiant gras grasse grillé grillée issu issue jaune la laid laine le les lever lieu liquide litre maigre
    matière mer mélange mie modifié morceau morceaux moulu moulue naturel naturelle noir noire origine ou par partir
    pas pasteurisé pelé petit plante poids poivré pour préparation produit provenance pur qualité que qui raffiné
    râpé reconstitué réhydraté rouge roux saison sauté sec sèche séché séchée soit sont source stabilisant sucré
    supérieure sur surgelé tendre teneur terre ton torréfié tout tranche transformé un une utilise vert verte
    végétal végétale végétaux vierge voie voir`,
};
