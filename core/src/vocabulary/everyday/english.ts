export const english = {
  ingredients: `
    acacia acai acerola acetic acid agar agave alfalfa algae alkali allspice aloe amaranth anise annatto anthocyanin
    apricot arabic arabica aroma arrowroot artichoke asparagus assam aubergine avocado bacteria baking balsamic
    bamboo base basil basmati batter bay bean beeswax beet beetroot berry beverage bicarbonate biotin biscuit
    blackberry blackcurrant blossom blueberry boletus bouillon bourbon bran brandy bread brine broccoli broth
    brownie cabbage caffeic cake calcium candy cane canola caper capsicum caramel caraway carbon cardamom carnauba
    carob carotene carrot cashmere casing cassava cassia cauliflower cayenne cellulose cereal ceylon chamomile chard
    cherry chia chicory chile chili chilies chilli chip chipotle chive chloride chromium cider cilantro citrus clove
    clover cola collagen color colour concentrate condiment confectionery cookie copper coriander cornmeal
    cottonseed courgette cracker cranberry crumb crust cucumber culture cumin currant curry darjeeling date datem
    demerara dextrin dextrose diglyceride dijon dill dough dressing duck elderberry emulsifier enzyme erythritol
    essence extract fat fennel fenugreek fiber fibre fig filling flake flavor flavoring flavour flavouring flax
    flaxseed flour folate folic fondant fructose fruit fudge galactose galangal gellan germ gherkin ginger ginseng
    glaze glucose glycerides glycerin glycerol goji grain granola granule grape grapefruit gravy grits guava gum
    hemp herb hibiscus horseradish husk icing inositol inulin iodine iron isomalt jalapeno jam jasmine jelly jojoba
    juice juniper kale kelp kernel ketchup kombucha lactase lactobacillus lactone lamb lavender leaf leaves leek
    lemon lemongrass lettuce licorice lime linseed liquor liquorice locust lovage lychee macaron macaroni macaroon
    mace magnesium malic maltitol maltodextrin maltol maltose mandarin manganese maple margarine marinade marjoram
    marshmallow masala mass meal meat melon millet mineral mint mirin molasses monoglyceride moringa mung must mutton
    mycoprotein natamycin nectar niacin nib noodle oil okra oleoresin olive oolong orange oregano papain papaya
    paprika parsley parsnip passion pasta paste pastry pear pectin peel pepper peppercorn peppermint pepperoni
    peppers petal pickle pimento pimiento pizza plantain plum pod polydextrose pomegranate poppy porcini potassium
    potato poultry powder preservative pretzel proline protease protein prune psyllium pulp pumpkin puree quinoa
    radish raisin rapeseed raspberry rennet rhubarb rib riboflavin rind romaine rooibos root rose rosehip rosemary
    safflower saffron sage salami salsa salt sauce sausage seasoning seaweed seed shallot shellac sherry shoot
    shortening silicon soda sodium sorghum soup sourdough spaghetti spearmint spice spinach spirulina spread sprout
    squash stabiliser stabilizer starch steak stock sucrose suet sugar sultana sweetener syrup tamarind tangerine
    tapioca tara taro tarragon tea teff thiamin thiamine thickener thyme tocopherol toffee tomatillo tortilla torula
    treacle truffle turkey turmeric turnip vanilla vanillin vegetable veggie venison vine vinegar vitamin wafer
    wasabi water watermelon wax xylitol yam yerba yucca zest zinc zucchini`,
  others: `
    a about acidifier acidity acidulant active add added additive adds adult advice after aged agent aid alaska all
    alpha also although amount an and anhydrous animal anti anticaking antioxidant any are artificial as at
    atmosphere autolyzed average away baby bacterial bag bake baked baker barely based batch be beat because been
    before belgian bell best beta better between bit bitter bitters black blanched bleached blend blue boiled bold
    bone boneless bottle box brand brawn brazilian breast brewed brewer british brown buffer bulking but butler
    button by caking calf california can candied caramelised caramelized carbonated care casei caster cause
    certified cheap cheat cheek chest children chopped chunk clarified clean close coarse coat coated coating code
    cold colored coloring colouring come complex concentrated condensed conditioner confectioner consume consumption
    contained containing content cooked cooking cool country cracked creamed creamy crisp crispy crunchy crushed
    cultured cured cut cutter daily dairies dark dash day defatted degermed dehydrated delta derivative derived
    desiccated diced diet dietary direct directly dish distilled distributed do does dont double drawn dream dried
    drink dry due each eat edible effect end enhancer enjoy enriched essential evaporated every except expeller
    extra extractive fair fairtrade family farm fatty fcf feel fermented ferrous filled fillet filtered find fine
    firming first fist flavored flavoured foaming following food for fortified fractionated france freeze french
    fresh freshly freshness fried from frozen full fully garden gelling glazing glutinous gmo gold golden good grade
    granulated grass grated greek green grilled ground grown half halves hand hard has hass have healthy heart heat
    heavy help herbal high himalayan hong hot hulled humectant hydrogenated hydrolysed hydrolyzed ice identical if
    important improver in inactive including information inhibitor instant intake interesterified into invert
    inverted iodised iodized is isolate it italian its keep kidney kosher lace lack lake large late later lean
    leavening less lid light like line liquid list live living local loin low ltd made maintain make malic man marin
    martin matte matted matter mature maximum mechanically medium meet melt melted microbial mild mile mill milled
    min minced mini minimum mink minute mix mixed modified moisture mold money mono more mould muscle musk natural
    naturally net new nonfat not nova number nutrient nutritional of omega on once one only open opened or organic
    origin original other our out over own pack packaged packed part pasteurised pasteurized pat peeled people per
    percent piece pink pitted place plant please plus popped portion potable powdered power prepared preserve
    preserved pressed prevent processed processing produce produced product promote proportion protect protective
    puffed pure purified purple quality raising raw reach real recipe reconstituted red reduced reference refined
    refrigerate refrigerated regulator rehydrated remove retain retention rich ripe roast roasted rolled room salad
    salted salty same savory savoury scale sea seasoned see selected semi separated serve shake share sharp sheet
    shell shelled should shredded side silk silver single size skim skimmed skin sliced sliver slivered small smell
    smoke smoked smooth snack soft sola sold solid solo soluble solution some sour source sparkling spell spent
    spicy spirit split spring sprouted starter steamed stick still stir storage store style such sufferer sugared
    suitable sun sunlight supplement sustainable sweet sweetened swiss table taste texture than that the their them
    then these they thickening this those to toasted top topping total trans treatment trio tube tune turbo two type
    typical uht unbromated under unrefined unsalted unsweetened up usa use used using value variety various varying
    vegan vegetarian very virgin vital was we week weight well what wheel when where which while whipped whipping
    white whitening whole wholegrain wild will with within www yellow you young your`,
};
