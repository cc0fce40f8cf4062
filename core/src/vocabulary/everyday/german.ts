export const german = {
  ingredients: `
    aprikose aroma aromen aronia bakterien basilikum beere bienenwachs birne blatt blüten bohne bohnen branntwein
    brot brühe buchenholz calcium carbonat carnaubawachs carotin chlorid citrat creme eisen ente essig extrakt fett
    fleisch flocken frucht früchte füllung geflügel gemüse gewürz gewürze glas glukose glukosesirup grieß gummi
    gurke hanf heidelbeere hibiskus himbeer himbeere hirse holunder hühner ingwer jod johannisbeere johannisbrot
    kalium karamell karotte kartoffel keim keks kern kirsch kirsche kleie knolle koch kohl kohlensäure kokosöl
    konzentrat koriander kräuter kulturen kurkuma kümmel kürbis lab lamm lauch leinsamen majoran mark masse meersalz
    mehl melasse mineralstoffe mohn möhre muskat natrium nebenerzeugnisse nudel obst oliven olivenöl öl pektin
    petersilie pfeffer pflanzen pulver pute raps rapsöl raspel rauch rettich rohrzucker rosine rosmarin rübe saat
    saft salz samen sauerteig säure schale schnittlauch schoko schote schrot sirup sonnenblumenöl sorbit speisesalz
    spinat stärke stein sultaninen tapioka tee teig thymian traube trinkwasser wachs wasser wurst wurzel würze zink
    zitrone zitronen zucker`,
  others: `
    als anbau anderen angereichert anteil antioxidationsmittel auch auf aufbewahren aus backtriebmittel
    ballaststoffe behandlung bei bestandteile biologisch biologischem bis bitte bitter bodenhaltung das davon dem
    den der deutschland die drogen dunkel durch echt edel ein eine einem emulgator enthalten entölt entrahmt erste
    erzeugnis farbstoff färbend fein festigungsmittel fettarm feuchthaltemittel flüssig frisch futter für ganz
    gefüllt gegart gehackt gehalt gekocht gelb geliermittel gemahlen geräuchert geröstet gesättigt geschmack
    getreide getrocknet gezuckert gmbh grün gut guten haltbar haltig handel hart hergestellt hydrolysiert im ist
    jodiert konservierungsstoff kontrolliert konzentriert kühl lagern landwirtschaft lebensmittel leer licht mager
    mich mikrobiell mindestens mischung mit mittel modifiziert mutter nach nativ natur natürlich natürliche
    natürliches nur oder öffnen pasteurisiert pflanzlich pro produkt quelle reife reifung rein roh rot sauer
    säuerungsmittel säureregulator schutzatmosphäre schützen schwarz sich sind speise stabilisator stoff stufe
    stücke süß süßungsmittel trennmittel trocken und unter überzug veränderlich verbrauchen verdickungsmittel
    verpackt verstärker verzehr voll vollkorn von vor weich weiß werden wird zart zubereitung zum zusammensetzung
    zusatz`,
};
