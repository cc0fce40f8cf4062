export const italian = {
  ingredients: `
    aceto acqua albicocca amido aromi basilico burrata caglio capperi carciofi carota carote cereali ciliegie crusca
    destrosio estratto fagioli farina fecola fermenti fiocchi fruttosio glucosio grassi grasso lamponi limone
    melanzane oli olio patate pepe peperoncino peperoni polpa polvere prezzemolo rosmarino sale sciroppo semi spezie
    spinaci succo vaniglia verdure zucca zucchero zucchine`,
  others: `
    acidità addensante agenti alla altra antiossidante bianco biologico che coloranti concentrato correttore cotto
    da dei della di dolce emulsionanti essiccato extravergine fresco gusto il integrale intero lattici lievitanti
    magro marino naturale naturali nero parzialmente pastorizzato per prodotto ripieno rosso sapidità scremato secco
    sua suo tenero tipo tostate un uno vegetale vegetali vergine`,
};
