export const AUDIT_REASONS = `
why did this audit fail | why did it fail | why did i fail | why fail | why | why is that | how come | why though
why has this failed | why is it a fail | why does it say fail | why is this marked as failed | why is it red
why did this not pass | why did we not pass | why is it not passing | why no pass | how come it failed | how did this fail
what is the reason for the failure | reason for fail | fail reasons | reasons | failure cause | what is the cause
what caused the fail | what is behind this result | what led to the failure | what triggered the fail | root cause of this fail
on what grounds did it fail | what did it fail on | what failed | which part failed | where did it fail
what went wrong | what is wrong | what is wrong with this shelf | what was wrong with the display | what did i do wrong
what is the issue | what are the issues with this audit | what problems were found | what is the matter with this one
what happened with this audit | what happened here | what is up with this result | where did i mess up | what was off
explain this result | explain the failure | explain why it did not pass | walk me through this audit | help me understand this fail
can you explain this score | tell me about this audit | details of the failure | breakdown of this audit | summarise this audit
what is missing | which products are missing | which skus are missing | missing items | what items were not found
what was not on the shelf | which products could it not find | what is not there | anything missing | is something missing
what did i miss on this shelf | which ones are lacking | what is absent from the bay | what was not detected
what is out of stock | which items are out of stock here | any out of stocks | any oos | what is sold out | which slots are empty
where are the gaps | any holes on the shelf | what voids were there
what is short | which products are short | which skus have too few facings | what is understocked | what is running low on this shelf
how many facings are missing | how many facings short are we | where do we not have enough facings | which lines are below plan
what is the shortfall | which items fell short | what is under the expected count
what do i need to fix | what should i fix | how do i fix this | what needs fixing | what has to be corrected | what do i change
how can i make it pass | what do i need to do to pass | what would it take to pass | how do i get this shelf compliant
what should i add to the shelf | what do i have to refill | what needs topping up | what should i replenish | what to put back on the shelf
what must be sorted out before i retake | what can i do to improve this audit | how do i get this to green
why is the compliance so low on this audit | why only 66 percent | why is this score low | why did i get such a bad score here
why is it below the threshold | why is it not 100 | why did it score badly | why did this get marked down
what brought the score down | what dragged this audit down | what cost me the pass | what hurt this score | where were points deducted
which product caused the fail | which sku is to blame | which items made it fail | what is the culprit | which products are the problem
what kept it from passing | what is preventing a pass | what is holding this shelf back | what is blocking the pass
why is this shelf not compliant | why is the bay out of compliance | what makes this non compliant | why did it not meet the planogram
what does not match the plan | how does the shelf differ from the planogram | what are the discrepancies | which deviations were found
it has 85 percent so why did it fail | the score is above 80 why is it still a fail | it looks full to me why did it fail
i fixed everything and it still failed why | this should have passed what is wrong | i do not get why this is a fail
the result says fail can you tell me why | it failed what now | my audit failed what was the reason | ugh another fail what is it this time
why was this audit rejected | why did the reviewer reject it | what was the rejection reason | why was it returned to me | why was it not approved
why did the analysis fail | why could the photo not be analysed | why was the audit unsuccessful | why did the inspection not succeed
why did my last audit fail | why did the latest check fail | why did the audit fail yesterday | what went wrong on monday
why did this store fail | why did we fail here last time | what was missing at this store last week | why does this shop keep failing
why did this visit fail | what failed on this visit | why is this program failing | what is wrong with this display
why did _name_ fail | what was missing at _name_ | why did the audit at _name_ not pass | what went wrong at _name_ yesterday
did this audit pass | did it pass or fail | what is the verdict | what was the result of this audit | what did this audit score
is this shelf ok | how did this audit go | what is the compliance on this photo | why did it pass
hi can you tell me why this failed | please explain what is missing | i would like to know the reason it did not pass
could you list the missing and short products | my boss asks why this one failed | give me the reasons for the verdict
why did it bomb | why did this tank | why did i get dinged | why was this flagged as failing | why the negative result | why the fail
i need an explanation of this result | what is the explanation for the fail | what did the analysis object to | what needs refilling
what should be restocked here | which products have to be replenished | what was the shelf marked down for
what needs restocking | why 72 percent | what should i ask the store staff to refill | the store manager wants to know why it failed
`;
