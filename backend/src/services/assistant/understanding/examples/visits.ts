export const REMAINING_VISITS = `
how many visits do i have left | how many visits are left today | remaining visits | visits left
what visits remain this week | which stores do i still have to visit | what is left for today
how many stores are left | how many stops remain | how many calls do i have remaining
what is my next visit | where do i go next | next store | next stop please | which shop comes next
where to now | where should i drive after here | what comes after this store | who am i seeing next
what is on my schedule | show my schedule for tomorrow | show me my itinerary | my route for today
what is the plan for today | what have i got on tomorrow | what do i have lined up next week
what is in my diary on monday | what is on my calendar | read me my call list | what is on my plate today
am i done for today | am i finished yet | have i finished all my stores | is that everything for today
can i call it a day | can i head home now or is there another store | is my day over | are we done yet
how many more stores | how many more to go | how many to go | any more stops | any more after this
is there another visit after this one | was that the last store | is this the last call of the day
do i have anything else today | is there anything left to do today | what else do i have to do today
what is left | what remains | anything left | how many left | how much is left on my round
outstanding visits | pending visits | open visits | unfinished visits | incomplete store visits | upcoming visits
which visits are still open | which calls are not done yet | list the visits i have not started
stores not yet visited | which outlets have i not covered | which shops have i not got to yet
what stores am i yet to see | which customers do i still need to see | which sites are still to be checked
how many audits do i still have to do today | how many stores still need auditing | which stores are left to audit
how many shelf checks are still to be done | which locations still need a visit | what branches are due today
how many visits have i completed | how many stores have i done so far | how many have i ticked off today
how far along am i on my route | how is my route going | progress on my visits | visit progress for this week
am i on track with my visits | am i behind on my calls | how much of my round is done | status of my visits
how many visits did i miss last week | did i miss any visits | any missed stops yesterday | any overdue visits
how many visits are planned for tomorrow | how many stores are booked for thursday | visits tomorrow
do i have visits on saturday | am i working any stores this weekend | where am i going tomorrow
which stores are scheduled next week | what is my workload this week | how heavy is tomorrow | is tomorrow a busy day
what does tomorrow look like | how does my week look | what is coming up | what is ahead of me today
what is left of my day | rest of the day | rest of my route | the remainder of my stops | what about the rest of my visits
how many visits does my team have left | are my reps done with their visits | what does the team still have to cover
how many calls do we have outstanding | remaining visits for the team this week | where do the reps still need to go
when is my next visit to this store | do i come back here this week | any more visits at this store
how many stores are left for this program | which stores still need this display checked | visits left for this planogram
how many visits are left at _name_ | do i still have to go to _name_ | is _name_ on my route today | visits remaining in _name_
how many stops does _name_ have left | when am i next at _name_
hi can you tell me how many visits i still have | please list my remaining stops | i need to know what stores are left
could you check whether i have any more calls | remind me where i still need to go | let me know what is still on my list
quick question how many shops to go | just wondering how many places i have left to get to
sorry i forgot which stores come next | i am running late how many stops are there still
i just finished here what is next | ok done with this one where next | thanks and how many visits are left
it is getting late do i have many more | i want to leave early how many stores remain
how many more retailers must i see | how many doors are left to cover | how many accounts remain on my beat
how many appointments remain | any appointments left | what jobs are left on my run | remaining assignments today
count my open stops | number of visits remaining | total visits left this week | give me a count of pending stores
todays visits | my visits | my stops | my stores for today | to do list for today | store list for tomorrow
have i been everywhere i was supposed to go | did i get to every store | did i complete all my visits yesterday
have i covered everything on the plan for today | is my list clear | is anyone still expecting me today
which places am i due at | where am i expected later today | where am i supposed to be next | where else am i going
how many stores until i am finished | how many until i am done | how many before i wrap up | how close am i to finishing the route
what is still outstanding | what is still pending today | what is still open for me | what have i not done yet today
what is my first stop tomorrow | which is my last store today | what order are my remaining stores in
do i need to visit anywhere else | anywhere else to go | more stores today | stops to go | calls to make
left to visit | yet to visit | still to visit | shops remaining | stores pending | route status
how many supermarket trips are left | what is left in my territory today | how many of my planned visits are undone
how much more is there to do | how much work is left today | how long is my route | how many stores are on the list for friday
what is next | what now | what else is there | what is still to come | what is planned | anything scheduled for later
am i free to go home | how many stores did i not get to | i am in the van what is left for the rest of today | on my way to lunch how many visits remain
the manager here is busy so which stores are left | traffic is bad how many stops do i still have
`;
