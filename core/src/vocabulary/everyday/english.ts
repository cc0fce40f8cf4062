export const english = {
  ingredients: `
    acacia acai acerola acetic acid agar agave alfalfa algae allspice aloe amaranth anise apricot aroma arrowroot
    artichoke asparagus aubergine avocado baking balsamic bamboo base basil basmati batter bay bean beeswax beet
    beetroot berry bicarbonate biscuit blackberry blackcurrant blueberry bouillon bran bread brine broccoli broth
    brownie cabbage cake calcium candy cane canola caper caramel caraway cardamom carnauba carob carotene carrot
    cashmere casing cassava cauliflower cayenne cellulose cereal chamomile chard cherry chia chicory chile chili
    chilli chip chipotle chive chloride cider cilantro citrus clove cola collagen color colour concentrate cookie
    coriander cottonseed courgette cracker cranberry crumb crust cucumber culture cumin currant curry date dextrin
    dextrose dill dough dressing duck elderberry emulsifier enzyme essence extract fat fennel fenugreek fiber fibre
    fig filling flake flavor flavoring flavour flavouring flax flaxseed flour folic fructose fruit fudge gherkin
    ginger ginseng glaze glucose glycerin glycerol grain grape grapefruit guava gum hemp herb hibiscus horseradish
    icing inulin iodine iron jalapeno jam jasmine jelly juice kale kelp kernel ketchup lactase lamb lavender leaf
    leaves leek lemon lemongrass lettuce licorice lime linseed liquor liquorice lychee macaroni magnesium maltitol
    maltodextrin maltose mandarin maple margarine marjoram marshmallow meal meat melon millet mineral mint molasses
    mung must mutton nectar niacin nib noodle oil okra oleoresin olive orange oregano papaya paprika parsley parsnip
    passion pasta paste pastry pear pectin peel pepper peppercorn peppermint pepperoni pickle pimento plantain plum
    pomegranate poppy potassium potato powder preservative pretzel protein prune pulp pumpkin puree quinoa radish
    raisin rapeseed raspberry rennet rhubarb riboflavin rind rooibos root rose rosehip rosemary safflower saffron
    sage salami salsa salt sauce sausage seasoning seaweed seed shallot shellac shortening soda sodium sorghum soup
    sourdough spaghetti spearmint spice spinach spirulina sprout squash stabiliser stabilizer starch stock sucrose
    sugar sultana sweetener syrup tamarind tangerine tapioca taro tarragon tea thiamin thiamine thickener thyme
    tocopherol toffee tortilla treacle truffle turkey turmeric turnip vanilla vanillin vegetable veggie venison
    vinegar vitamin wafer wasabi water watermelon wax xylitol yam zest zinc zucchini`,
  others: `
    a about acidity active add added adds advice after aged agent all also an and anti anticaking antioxidant any
    are artificial as at baby baked barely based be beat been before best better bit bitter black blanched bleached
    blend blue boiled bold bone boneless bottle box breast brewed brown buffer but button by caking calf can
    carbonated care certified cheap cheat cheek chest chopped chunk clarified clean close coat coated coating code
    cold concentrated condensed conditioner consume contained containing content cooked cooking cool country creamed
    creamy crisp crispy crunchy crushed cultured cured cut daily dairies dark day defatted degermed dehydrated
    derivative derived desiccated diced direct dish distilled distributed do dried drink dry each eat enhancer
    enriched essential evaporated except expeller extra extractive fair fairtrade farm fatty feel fermented filled
    fillet filtered find fine firming first fist flavored flavoured following food for fortified fresh freshness
    fried from frozen full fully garden gelling glazing glutinous gold golden good grade granulated grass grated
    green grilled ground grown half halves hard has have heat heavy high hot hulled humectant hydrogenated
    hydrolysed hydrolyzed if improver in inactive including information instant into invert inverted iodised iodized
    is isolate it its keep kosher lack large late later lean leavening less light like line liquid list live living
    loin low made maintain make malic matter mature meet melt mild mile mill milled min minced mini minimum mink mix
    mixed modified moisture mono more muscle musk natural naturally net new nonfat not of on once one only open
    opened or organic origin other our out over pack packaged packed part pasteurised pasteurized pat peeled per
    percent piece pink pitted place plant please plus popped powdered prepared preserve pressed prevent processed
    processing produced product promote protect puffed pure purified purple quality raising raw real reconstituted
    red reduced refined refrigerate regulator rehydrated retain retention ripe roast roasted rolled room salad
    salted salty same scale sea seasoned see selected semi serve shake share sharp sheet shell shelled shredded silk
    silver size skim skimmed skin sliced sliver slivered small smell smoke smoked smooth snack soft sold solid
    soluble solution some sour source spirit split spring sprouted starter steamed stick store style such sugared
    suitable sun sunlight supplement sweet sweetened table taste texture than that the their them then these they
    thickening this to toasted top topping total treatment tube tune turbo two type unsalted unsweetened up use used
    using value variety vegan vegetarian virgin vital was we weight well what wheel when where which while whipped
    whipping white whitening whole wholegrain wild will with within yellow you your`,
};
