export const italian = {
  ingredients: `
    aceto acqua agrumi albicocca alloro amido arancia aromi bacche barbabietola basilico bevanda brodo burrata
    caglio capperi carciofi carni carota carote carrube castagne castagno cavolo cereali ciliegie citrati crusca
    destrosio digliceridi erbe estratti estratto fagioli farcitura farina fecola fermenti ferro fiocchi foglie
    fruttosio germe glucosio gomma granella grassi grasso lamponi limone liquirizia massa melanzane millefiori
    mirtilli mosto oli olio origano ortaggi passata patate pepe peperoncino peperoni petto polpa polvere porcini
    porro prezzemolo rosmarino sale salvia sciroppo semi solfato spezie spinaci succo tacchino tiglio vaniglia
    vanillina verdure zinco zucca zuccheri zucchero zucchine`,
  others: `
    acidi acidificante acidità addensante addensanti additivi agenti agricoltura alla altra animale antiossidante
    antiossidanti aperto asciutto atmosfera bianco biologica biologici biologico calore che codice coloranti
    concentrato confezionato conservanti conservare conservazione consumare consumarsi correttore cotto cottura cui
    da dal dalla degli dei dell della delle di disidratato dolce dop emulsionanti essiccato extravergine fatte
    fondente fonti fresche fresco frigorifero gelificante giorni gli grassa gusto igp il integrale intero italia
    italiano latta lattici lievitanti lotto luce luogo magro mani marino materia miscela modificato naturale
    naturali nel nella nero nutrizionali origine paese parzialmente pastorizzato per pezzi più preferibilmente
    preparato preparazione prima prodotti prodotto proporzione protettiva qualità questo riparo ripieno rosso
    sapidità saturi scremato secco sostanze stabilizzante sua sul suo temperatura tenero tipo tostate un uno valori
    variabile vegetale vegetali vergine vivi`,
};
