/** Cosmetic ingredients, and the materials of toys. */
export const cosmetic = {
  ingredients: `
    abs acrylic allantoin alumina annuus aqua argania bamboo barbadensis bark behenyl bentonite benzyl betaine
    butane butylene butyrospermum calendula camellia candelilla capric caprylic caprylyl carbomer cardboard castor
    cera ceteareth cetearyl ceteth cetyl chamomilla chinensis ci citronellol clary clay cocamide cocamidopropyl
    copolymer cotton crosspolymer cyclopentasiloxane dimethicone dmdm edta ethanolamine ether ethylparaben
    eucalyptus eva fabric felt flower foam gel glass glue glyceryl glycine glycol hamamelis hectorite hesperetin
    hyaluronate hydantoin hydroxide hydroxyethylcellulose ink isobutane isopropyl kaolin keratin lanolin laureth
    lauryl lavandula limonene linalool lotion matricaria mentha menthol metal methylparaben mica monofluorophosphate
    niacinamide nylon olea oleth oxide ozokerite paint panthenol paper paraffin paraffinum parkii pca peg petrolatum
    phenoxyethanol phloretin pigment plastic plush plywood polyester polyethylene polypropylene polyquaternium
    polysorbate ppg propane propylene prunus pva pvc pvp resin ricinus rosmarinus rubber silica silicone simmondsia
    sorbitan squalane steareth stearic stearyl steel stem sulfate talc theobroma tocopheryl trideceth
    triethanolamine triglyceride urea vera vinyl vitis wood wool`,
  others: `
    alba amino arvensis cerifera communis denat dulcis europaea hexyl hydrated indica indicum liquidum nano
    officinale officinalis piperita recutita sativa sinensis spinosa violet vulgare vulgaris`,
};
