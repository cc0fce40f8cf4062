export const german = {
  ingredients: `
    aprikose aroma aromen basilikum beere birne blatt bohne bohnen branntwein brot essig extrakt fett fleisch
    flocken frucht früchte gemüse gewürz gewürze glukose glukosesirup grieß gurke hanf himbeer himbeere hirse hühner
    ingwer johannisbeere karamell karotte kartoffel keim kern kirsch kirsche kleie knolle kohl kohlensäure
    konzentrat kräuter kulturen kümmel kürbis lab lauch leinsamen mark masse meersalz mehl mohn möhre muskat nudel
    obst oliven öl pektin petersilie pfeffer pflanzen pulver pute raps rohrzucker rosine rübe saat saft salz samen
    sauerteig säure schrot sirup speisesalz spinat stärke tee teig traube trinkwasser wasser wurst würze zitrone
    zitronen zucker`,
  others: `
    als anbau anteil antioxidationsmittel auf aus backtriebmittel bei biologisch biologischem bis das davon dem den
    der die ein eine einem emulgator enthalten entrahmt erzeugnis farbstoff fein festigungsmittel feuchthaltemittel
    für ganz gehackt gehalt gekocht geliermittel gemahlen geräuchert geröstet getreide getrocknet haltig hart
    hergestellt im ist jodiert konservierungsstoff kontrolliert landwirtschaft mager mindestens mischung mit mittel
    modifiziert natürlich natürliche natürliches oder pasteurisiert pflanzlich produkt rein roh rot sauer
    säuerungsmittel säureregulator schwarz speise stabilisator stücke süß trocken und verdickungsmittel voll
    vollkorn von weich weiß wird zubereitung zum zusatz`,
};
