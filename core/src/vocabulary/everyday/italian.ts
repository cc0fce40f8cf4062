export const italian = {
  ingredients: `
    aceto acqua agrumi albicocca albicocche alloro amido anice arance arancia aromi bacche barbabietola basilico
    bevanda brodo burrata caglio canna capperi carciofi carni carota carote carrube castagne castagno cavolo cereali
    ciliegie cipollina citrati crusca destrosio digliceridi erba erbe estratti estratto fagioli farcitura farina
    fecola fermenti ferro fichi filetti filetto finocchio fiocchi foglia foglie fruttosio germe glucosio gomma
    granella grassi grasso lamponi legumi limone lino liquirizia maggiorana massa melanzane menta mieli miglio
    millefiori mirtilli mirtillo mosto oli olio origano ortaggi passata patate pepe peperoncino peperoni petto polpa
    polvere porcini porri porro prezzemolo prugne purea rosmarino sale sali salvia sambuco scalogno sciroppo scorza
    scorze semi solfato spezie spinaci succo tacchino tartufo tiglio timo uvetta vaniglia vanillina verdure zenzero
    zinco zucca zuccheri zucchero zucchine`,
  others: `
    acidi acidificante acidità addensante addensanti additivi agenti aggiunta agricoltura alimento alla alle allo
    altra altri ambiente anche animale antiossidante antiossidanti aperto apertura asciutto atmosfera bambini bianco
    biologica biologici biologico calore categoria che circa codice coloranti concentrato confezionato confezione
    conservanti conservare conservazione consumare consumarsi contenuto correttore cotto cottura cui da dal dalla
    degli dei dell della delle dello di direttamente disidratato dolce dop dopo emulsionanti entro esaltatore essere
    essiccato extravergine fatte finito fondente fonte fonti fresche fresco frigorifero gelificante giorni gli
    grassa grezzo gusto igp il informazioni integra integrale intero invertito italia italiana italiano latta
    lattici lievitante lievitanti lontano lotto luce luogo macinato magro mani marino materia mediante mesi minimo
    minuti miscela modificato naturale naturali nel nella nero nostra nutrizionali ogni originari origine ottenuto
    paese parzialmente pastorizzato per peso pezzi più possono preferibilmente preparato preparazione prima prodotti
    prodotto proporzione protettiva può puro qualità questo ricetta riparo ripieno rosso sapidità saturi scia scremato
    secchi secco sono sostanze sotto stabilizzante sua sul suo superiore temperatura tempo tenero tipo tostate un
    uno uso valori variabile vedere vegetale vegetali verdi vergine via vivi`,
};
