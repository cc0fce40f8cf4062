export const german = {
  ingredients: `
    algen aprikose aroma aromen aronia bakterien basilikum beere bienenwachs birne blatt blüten bohne bohnen
    branntwein brot brühe buchenholz calcium carbonat carnaubawachs carotin chlorid citrat creme dattel eisen ente
    essig extrakt feige fenchel fett fleisch flocken frucht früchte füllung geflügel gemüse gewürz gewürze glas
    glukose glukosesirup grieß gummi gurke hanf heidelbeere hibiskus himbeer himbeere hirse holunder hühner ingwer
    jod johannisbeere johannisbrot kalium kapern karamell kardamom karotte kartoffel keim keks kern kirsch kirsche
    kleie knolle koch kohl kohlensäure kokosöl konzentrat koriander kräuter kulturen kurkuma kümmel kürbis lab laktase lamm
    lauch leinsamen limette lorbeer majoran mark masse meersalz mehl melasse mineralstoffe minze mohn möhre muskat
    müsli natrium nebenerzeugnisse nelke nudel obst oliven olivenöl öl pektin petersilie pfeffer pflanzen porree
    pulver pute raps rapsöl raspel rauch rettich rohrzucker rosine rosmarin rübe saat saft saitling salz samen sauerteig
    säure schale schellack schnittlauch schoko schote schrot sirup sonnenblumenöl sorbit spargel speisesalz spinat
    stärke stein sultaninen tapioka tee teig thymian traube trinkwasser wachs wasser wurst wurzel würze zink zitrone
    zitronen zucker`,
  others: `
    als anbau andere anderen angereichert anteil antioxidationsmittel auch auf aufbewahren aus backtriebmittel
    ballaststoffe behandlung bei besonders bestandteile biologisch biologischem bis bitte bitter bodenhaltung das
    davon dem den der deshalb deutschland die diese drogen dunkel durch durchschnittlich echt edel ein eine einem
    einer einfach emulgator ende enthalten entölt entrahmt erste erzeugnis erzeugung farbstoff färbend fein
    festigungsmittel fettarm feuchthaltemittel flüssig frisch futter für ganz geeignet gefüllt gegart gehackt gehalt
    gekocht gekühlt gelb geliermittel gemahlen geräuchert geröstet gesättigt geschmack geschützt getreide getrocknet
    gezuckert glatte gmbh grün gut guten haltbar haltig handel hart hergestellt herkunft herstellung hydrolysiert im immer
    inhalt innerhalb ist jodiert kinder konservierungsstoff kontrolliert konzentriert kühl kühlschrank lagern
    landwirtschaft lebensmittel leer leicht licht mager mehr menge mich mikrobiell mindestens minuten mischung mit
    mittel modifiziert mutter nach nativ natur natürlich natürliche natürliches nur oder öffnen ökologisch
    pasteurisiert pflanzlich pro produkt qualität quelle reife reifung rein roh rot sauer säuerungsmittel
    säureregulator schutzatmosphäre schützen schwarz sich sie sind sorte sowie speise stabilisator stark stoff stufe
    stück stücke süß süßungsmittel tagen trennmittel trocken und unser unter überzug veränderlich verbrauchen
    verdickungsmittel verpackt verstärker verzehr voll volle vollkorn vom von vor wärme weich weitere weiß wenn werden wir
    wird zart zubereitung zum zur zusammensetzung zusatz`,
};
