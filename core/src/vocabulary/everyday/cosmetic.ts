/** Cosmetic ingredients, and the materials of toys. */
export const cosmetic = {
  ingredients: `
    abs acrylic allantoin alumina aqua bamboo barbadensis behenyl benzyl betaine butylene butyrospermum capric
    caprylic caprylyl carbomer cardboard cera ceteareth cetearyl cetyl ci citronellol clay cocamide cocamidopropyl
    copolymer cotton crosspolymer dimethicone edta ethylparaben eva fabric felt flower foam gel glass glue glyceryl
    glycine glycol hesperetin hyaluronate hydroxide ink isopropyl kaolin lanolin laureth lauryl limonene linalool
    menthol metal methylparaben mica niacinamide nylon oxide paint panthenol paper paraffin paraffinum parkii peg
    petrolatum phenoxyethanol phloretin pigment plastic plush plywood polyester polyethylene polypropylene
    polyquaternium polysorbate ppg propylene prunus pva pvc resin rubber silica silicone sorbitan squalane stearic
    stearyl steel sulfate talc tocopheryl triglyceride urea vera vinyl wood wool`,
  others: `
    alba dulcis hexyl liquidum officinalis sativa sinensis vulgaris`,
};
