export const market = {
  comparison: {
    title: 'Sales Comparison',
    grid: 'Adjustment grid',
    empty: 'Add similar assets that were sold or are on offer. One is enough to start.',
    asking: 'Asking',
    sold: 'Sold',
    kind: 'Kind of price',
    listed: 'Listed price',
    itsAge: 'Its age',
    itsCondition: 'Its condition',
    likeness: 'Age and condition',
    adjusted: 'Adjusted price',
    unlike: 'Too unlike the subject: left out',
    unlikeHint:
      'A row that the curve would multiply by less than {{least}} or more than {{most}} is too unlike the subject, and the mean leaves it out.',
    ignoresCondition: '{{method}} ignores condition, so prices are adjusted for age alone.',
    adjustmentHint: 'Negative if the subject is worth less',
    reasonExample: 'e.g. Freight to site',
    origin: 'Description, source and date',
    sourceExample: 'e.g. A dealer or a web address',
    askingPrices: 'Asking prices',
    discounted: 'Less {{percent}}',
    noDiscount: 'No discount',
    discountHint: 'Both market methods take it off every price that is not marked as sold',
    legend:
      'e is the subject’s age, T its useful life, s the salvage and g the share of value that it keeps. Each A is an adjusted price, and n is how many are used.',
  },
  fit: {
    typicalError: 'Typical error',
    error: '{{error}} error',
    typicalErrorHint:
      'The typical error is how far off a price usually is when predicted from the other rows. Lower is better.',
    logHint:
      'The fit is of ln(price), and so are its coefficients, R² and standard errors. The value is a median price.',
    logResidualError: 'Residual standard error of ln(price)',
    logResidualHint:
      'A residual is the price less the fitted price. The largest in proportion to the price come first, and are marked in amber.',
  },
} as const;
