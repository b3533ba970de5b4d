export const COMPLIANCE_AVERAGE = `
what is my average compliance this week | weekly compliance average | average compliance | my compliance
what was my compliance last week | compliance this week | compliance for the month | compliance today
what is my average | my weekly average | average this week | average score | weekly score | my mean score
what is the mean compliance | what is my average audit score | average of my audits this week | average result last week
how am i doing this week | how did i do last week | how am i doing on compliance | how are we doing this month
how is my week going score wise | how am i performing | how did the team perform last week | my performance this week
how good were my shelves this week | how are my stores scoring | how have my audits scored lately | how are my results
how do my numbers look | what are my numbers for the week | my stats this week | give me my weekly stats | weekly figures
what is my compliance rate | what is my compliance percentage | compliance percent for last week | what is my compliance level
what percent compliant am i | how compliant are my stores | how compliant have we been | are my shelves compliant on the whole
what is my planogram compliance | planogram adherence this week | average planogram match | how closely do we follow the planogram
how well did my stores match the plan last week | what is my shelf execution score | pog compliance for the week
what is my overall score | overall average | overall rating this week | what is my running average | cumulative score so far
where does my compliance stand | where am i at on compliance | where do i stand this week | where did my score land last week
what did i average yesterday | what did we average in march | what are we averaging | what have i been scoring on average
what do i usually score | what is a typical result for me | what does this store normally score | usual compliance here
average for this store | how is this store doing | how has this shop been performing | compliance at this store last week
how has this location scored recently | what is the average here | this stores compliance record
average for this program | how is this display doing across stores | compliance for this planogram | program compliance this week
what is the team average | team compliance this week | how are my reps scoring | average compliance in my territory
what is the compliance across all my stores | average over all audits | combined score of my visits this week
what is the average compliance at _name_ | how is _name_ doing | compliance for _name_ last week | _name_ average
how did _name_ score this month | compare compliance at _name_ and _name_ | weekly average in _name_
is my compliance improving | am i getting better | is my score going up | has compliance dropped since last week
compare this week with last week | this week versus last week compliance | am i doing worse than last week
how does my average compare to last month | what is the compliance trend | trend of my scores | are the results improving
am i above 80 percent this week | is my average above the threshold | am i meeting my target on compliance
are we on target for compliance | is my weekly score good enough | did i reach 90 on average last week
what is my pass rate | how many of my audits passed this week | what share of audits pass | how often do i pass
how many audits failed last week | pass rate for the team
summary of my scores this week | give me a compliance summary | weekly compliance report | recap my results for last week
sum up how my audits went | overview of my audit results this month | weekly recap | compliance kpi | my scorecard
calculate my average for the week | work out my mean compliance | can you average my scores | add up my scores and average them
hi could you tell me my average compliance | please show the weekly average | i would like to know my compliance for this week
i need my compliance number for the meeting | my boss wants the average for last week | remind me what my weekly score is
quick one what is my compliance looking like | just curious how my scores have been | thanks and what is my average
how was last week | how was my week | was it a good week for compliance | how did this week turn out
average compliance over the last 30 days | mean score in the past 3 weeks | compliance since monday | score for the past fortnight
week to date compliance | compliance week over week | monthly average | daily average compliance | weekly percentage
what grade am i getting this week | what are my marks like | how are my ratings | my shelf score this week
how well have i done so far this week | how well is the team executing | how healthy is our compliance
what is the average score of the stores i visited this week | how did the stores i audited score overall
compliance | average | my score | compliance score | scores | compliance status | conformity rate | compliance ratio
what is my score this week | what was my score last week | what percentage did i get this week | what did my audits come to on average
how did the area do last week | how is the district performing | what are my kpis like | how has the trend been here
give me my figure for last week | what is my number this month | where has my average ended up | how did this week measure up to the last
give me my kpi for the week | where is my weekly score sitting | before my review meeting what is my average compliance
`;
