// How people ask. UNIT, PART, PLACE, PRO (a partner or a trade), WHEN and MONEY stand for what a message names.
// To mend a misread question, add its wording here, in the form that `wordsOf` gives: "will not", never "won't".

export const QUESTION_EXAMPLES = {
  age: `
    how old is UNIT | how old | UNIT age | what is the age of UNIT | how many years old is UNIT | what year is UNIT
    what year was UNIT made | when was UNIT made | when was UNIT manufactured | manufacture date of UNIT
    when was UNIT built | mfg date | vintage of UNIT | is UNIT older than UNIT | which is older UNIT or UNIT
    which is newer | is UNIT newer than UNIT | how new is UNIT | is UNIT old | how old are the appliances
    what is the oldest appliance | which is the oldest thing in the house | oldest UNIT | what is the newest appliance
    which one is newest | how old is it | how old is everything | ages of all the equipment
    which appliances are over 10 years old | what year is UNIT from | do you know how old UNIT is
    how many years have i got on UNIT | how ancient is UNIT | age on UNIT | was UNIT made before WHEN
    which appliance is the most recent | PRO wants to know the age of UNIT | how old is UNIT now
    what year was UNIT manufactured | date of manufacture | how old is UNIT in PLACE | is UNIT more than 10 years old
    rank the appliances by age | how old would you say UNIT is | how old is UNIT getting | oldest thing in PLACE
    birthday of UNIT | tell me how old UNIT is | is UNIT original to the house`,
  purchase: `
    when was UNIT installed | UNIT install date | when did i buy UNIT | when did i get UNIT | when was UNIT put in
    when did UNIT go in | when did i put in UNIT | how long have i had UNIT | how long have i owned UNIT
    how long ago did i buy UNIT | what year did i get UNIT | installation date | purchase date of UNIT
    where did i buy UNIT | where did i get UNIT from | who sold me UNIT | which store did UNIT come from
    who installed UNIT | who put in UNIT | when did i install UNIT | how much did i pay for UNIT
    what did i pay for UNIT | what did UNIT cost new | purchase price of UNIT | how much was UNIT
    how much did UNIT cost | what did UNIT cost when i bought it | original price of UNIT | when was UNIT put on
    how long has UNIT been in | what was the price of UNIT | when was UNIT bought | what did i buy most recently
    when was UNIT redone | what did UNIT set me back | date UNIT was installed | who did UNIT install
    how long has UNIT been installed | how long ago did i get UNIT | what year was UNIT installed
    how much did i spend buying UNIT | what did UNIT cost to install | how much did UNIT cost originally
    what did i originally pay | did i buy UNIT at the store | where was UNIT purchased
    what did i pay for UNIT and where | who did i buy UNIT from | what was installed WHEN
    how long ago was UNIT put in | what did UNIT cost me when i got it | when was UNIT first put in
    how much did i pay for UNIT when i bought it | what did UNIT cost brand new
    how much did i pay for the UNIT itself | did i get UNIT at one store or another | when did i replace UNIT with UNIT
    how much did i pay for UNIT new`,
  size: `
    what size is UNIT | how big is UNIT | UNIT size | UNIT capacity | what is the capacity of UNIT
    how many gallons is UNIT | how many gallons does UNIT hold | how many tons is UNIT | UNIT tonnage
    how many btu is UNIT | btu rating of UNIT | how much does UNIT hold | cubic feet of UNIT | cu ft
    how many kw is UNIT | is UNIT 40 or 50 gallon | how powerful is UNIT | what size UNIT do i have | how many grains
    horsepower of UNIT | what hp is UNIT | UNIT tank size | is UNIT a 3 ton | what is the output of UNIT
    how many kilowatts | how many watts does UNIT put out | how much water can UNIT hold | is UNIT a 40 gallon
    how large a load does UNIT take | what is UNIT rated for | volume of UNIT | what is the tonnage
    how many cubic feet is UNIT | how big is the tank | how much power does UNIT make | grain capacity`,
  identity: `
    what model is UNIT | UNIT model number | what is the model number of UNIT | serial number of UNIT
    what is the serial on UNIT | UNIT serial | model and serial | what brand is UNIT | who makes UNIT | who made UNIT
    who is the manufacturer of UNIT | what make is UNIT | make and model of UNIT | what kind of UNIT do i have
    which UNIT do i have | what type of UNIT is it | is UNIT gas or electric | is UNIT a UNIT
    i need the serial number for UNIT | give me the model of UNIT | PRO is asking for the model number
    need UNIT serial for a warranty claim | is UNIT electric | what UNIT do i have | does UNIT run on gas
    what is the brand of UNIT | brand of UNIT | what brand UNIT do i have | who manufactures UNIT
    what is the make of UNIT | model of UNIT | i need the model number off UNIT | serial for UNIT
    what is UNIT model and serial number | which model UNIT do i own | what company makes UNIT
    what fuel does UNIT use | read me the serial | list the serial numbers | what type of UNIT do i have
    what sort of UNIT is it | who is the maker of UNIT | UNIT maker | UNIT brand | does UNIT use gas | is UNIT gas
    is UNIT propane or natural gas | i need UNIT model to order a part`,
  summary: `
    tell me about UNIT | what do you know about UNIT | UNIT details | UNIT info | give me a summary of UNIT
    everything on UNIT | UNIT specs | rundown on UNIT | overview of UNIT | show me UNIT | UNIT
    what do you have on UNIT | how is UNIT doing | status of UNIT | any notes on UNIT | what do the notes say
    information on UNIT | what can you tell me about UNIT | give me the details on UNIT | full record for UNIT
    what is the story with UNIT | all the info on UNIT | summarize UNIT | what did i write down about UNIT
    notes for UNIT | anything i should know about UNIT`,
  place: `
    where is UNIT | where is UNIT located | UNIT location | which room is UNIT in | what floor is UNIT on
    where do i find UNIT | where can i find UNIT | is UNIT in PLACE | where in the house is UNIT | where does UNIT live
    i can not find UNIT | whereabouts is UNIT | where are UNIT | where is it | where is UNIT installed
    PRO needs to know where UNIT is | is UNIT in PLACE or PLACE | where is UNIT at | where would i find UNIT
    which room has UNIT | what side of the house is UNIT on | PRO is asking where UNIT is | location of UNIT
    where do i keep UNIT | where is UNIT kept | which wall is UNIT on | tell me where UNIT is | where can PRO find UNIT
    what room is UNIT in | where in PLACE is UNIT`,
  inventory: `
    what is in PLACE | what equipment is in PLACE | what do i have in PLACE | list everything in PLACE
    which appliances are in PLACE | what appliances do i have | list all my equipment | show all appliances | inventory
    how many appliances do i have | how many UNIT do i have | do i have UNIT | is there UNIT | do i own UNIT
    what do i own | what is on record | how many things are tracked | which appliances are UNIT
    what UNIT appliances do i have | what is located in PLACE | what stuff is down in PLACE | does the house have UNIT
    list the appliances | PLACE appliances | everything in PLACE | what is outside | list all the stuff you know about
    how many things am i tracking | what units are PLACE | what equipment do you have on file
    what have i got in PLACE | how many appliances are in PLACE | show me PLACE equipment | list UNIT appliances
    anything in PLACE | give me a list of everything`,
  warranty: `
    is UNIT under warranty | is UNIT still under warranty | UNIT warranty | warranty | when does UNIT warranty end
    when does the warranty on UNIT expire | is UNIT still covered | when does coverage run out
    how long is the warranty | how much warranty is left on UNIT | is UNIT out of warranty | has the warranty expired
    is the repair covered | if UNIT breaks is it covered | will they fix UNIT for free
    will UNIT pay for it if it dies | does the warranty cover labor | is PART covered under warranty | warranty status
    what is still under warranty | which warranties are active | any warranties ending WHEN
    which warranties have expired | which warranty runs out next | what is covered | do i have warranty on UNIT
    who do i call for a warranty claim | is the warranty still good | how many days left on the warranty
    when is the warranty up | would i have to pay for the repair | are any warranties about to expire
    is it in warranty | what warranties do i have | how long is UNIT covered for | am i still covered on UNIT
    warranty end date | how much longer is UNIT warranty | if UNIT goes out do i have to pay | is that covered
    any coverage left on UNIT | anything about to go out of warranty | is UNIT warranty still valid
    is the labor covered | parts and labor warranty | warranty expiration | when does UNIT go out of warranty
    what is out of warranty | should i get UNIT looked at before the warranty ends | can i make a warranty claim
    did UNIT warranty run out | would the warranty cover a leak | which warranty lasts the longest
    does UNIT still have a warranty | how long do i have on UNIT warranty | extended warranty | what expires WHEN
    is a repair on UNIT going to be free | who pays if UNIT fails`,
  recalls: `
    any recalls | is UNIT recalled | is there a recall on UNIT | has UNIT been recalled | recall
    has anything been recalled | which appliance has a recall | what is the recall about
    what should i do about the recall | what is the remedy for the recall | why was UNIT recalled | any safety notices
    safety alerts on UNIT | cpsc | is UNIT affected by a recall | is UNIT safe to use
    do i have any recalled appliances | what is the recall number | how do i get the recall repair
    is UNIT a fire hazard | any safety issues with the appliances | can i keep using UNIT with the recall
    tell me about the UNIT recall | who do i contact about the recall | safety warnings | is UNIT dangerous
    i heard UNIT was recalled | is mine recalled | is any of my equipment unsafe | what was the recall i dismissed
    are there safety bulletins | was there a recall on something | check for recalls | details of the recall
    what is wrong with UNIT according to the recall | is the recall repair free | should i stop using UNIT
    what is the hazard | i saw a recall on the news | any open recalls on UNIT | when was the recall issued
    should i worry about the recall | is UNIT safe | UNIT recall what is the repair | i dismissed a recall what was it
    UNIT recall | what does the recall say | recall details`,
  parts: `
    what PART does UNIT take | which PART does UNIT use | what size PART do i need | what size is UNIT PART
    UNIT PART size | UNIT PART | PART | PART for UNIT | what PART do i need | part number for PART
    what is the part number of UNIT PART | which PART fits UNIT | what PART goes in UNIT
    what kind of PART does UNIT need | what type of PART | dimensions of PART | i need a new PART for UNIT | order PART
    buy PART for UNIT | where can i buy PART | where do i get PART | reorder PART | which PART should i buy
    replacement PART for UNIT | link to PART | what parts does UNIT have | parts list for UNIT | spare parts
    show me the parts | which one fits UNIT | i am at the store which PART do i get | what model is PART | PART number
    will this PART fit UNIT | is PART compatible | what is PART | what are all the PART in the house
    which PART should i pick up | is UNIT PART the right one | what do i order for UNIT | i want to order PART
    get me PART | what PART should i get | what do i get to replace PART | does UNIT have PART
    what parts wear out on UNIT | how big is PART | what size PART for UNIT | what size PART does UNIT take
    which PART do i need for UNIT | need the part number for UNIT PART | what PART is in UNIT | UNIT PART model
    can i get a link to buy UNIT PART | what PART does UNIT use | i need to pick up PART which kind
    what PART do i need to buy | what are the wear parts on UNIT | what is PART for | what is the rating of PART
    PART specs | what size PART should i grab | what is the number on PART | i need PART for UNIT
    need to order a new PART | where can i order UNIT PART | which PART is it | how many microfarads is PART
    what PART did i use | shopping list of PART | find me a replacement PART | does UNIT take a 9 volt PART
    do you have the part number | what parts might i need for UNIT | which parts should i keep on hand
    can i use a 16x20 PART in UNIT | will a different size PART work | can i use a generic PART`,
  due: `
    what is due | what is due WHEN | anything due WHEN | what maintenance is coming up | upcoming jobs
    what do i need to do WHEN | what should i do WHEN | what needs doing | what is on the to do list | what is next
    next job | what maintenance does UNIT need | maintenance schedule for UNIT | when is UNIT due for service
    when is the next service | when is PART due | when should i replace PART | when do i need to replace PART
    is it time to replace PART | does PART need replacing | when is the next PART replacement | is PART due
    how often should i replace PART | how often do i flush UNIT | how often should UNIT be serviced
    how often does UNIT need cleaning | how often should i test UNIT | service interval | when should i flush UNIT
    when do i clean UNIT next | when is the next tune up | does UNIT need a tune up | is UNIT due for anything
    do i need to service UNIT | reminders | what jobs do i have WHEN | anything i should do before WHEN
    checklist for WHEN | what is scheduled WHEN | do i have anything to do WHEN | does UNIT need any maintenance
    how long does PART last | how long till PART needs replacing | when should UNIT be inspected | when do i add salt
    should i flush UNIT | how do i get ready for WHEN | what should i be doing to maintain UNIT
    is UNIT up to date on maintenance | anything coming up | what has to be done WHEN | when does UNIT need servicing
    what is on my plate WHEN | is it time to clean UNIT | when am i supposed to test UNIT
    what maintenance should i do on UNIT | how many days till PART is due | do i need to replace PART WHEN | how often
    when is UNIT PART up for replacement | what upkeep does UNIT need | how often should the vent get cleaned
    when should UNIT get looked at next | what is on the schedule WHEN | what chores are there | next flush for UNIT
    when do i have to test UNIT again | do i need to do anything to UNIT | what is the next thing due
    when is UNIT PART due | when is UNIT PART due to be replaced | is UNIT PART due for a replacement
    when should i replace UNIT PART | when do i replace UNIT PART next | do i need to replace UNIT PART yet
    how often does UNIT PART need replacing | is it time for a new PART | should i replace PART WHEN
    when is UNIT next due | what maintenance is due on UNIT | what is the maintenance schedule
    what should i take care of WHEN | any maintenance WHEN | what is coming up WHEN | what is coming due
    when does the oil need replacing | when should i have UNIT serviced | how long can i go between PART replacements
    what routine maintenance does UNIT need | when is UNIT due for a flush | does UNIT need salt
    what should i do to prepare for WHEN | anything on the calendar | to do list | what jobs are pending
    what needs to get done around the house | when is the next inspection | how many times a year should i clean UNIT
    does UNIT need to be flushed WHEN | what do i have to do in PLACE | when to replace PART
    what should get done before WHEN | what needs to be done WHEN | what is on deck WHEN | what should be done on UNIT
    what should i check WHEN`,
  overdue: `
    what is overdue | is anything overdue | overdue jobs | am i behind on anything | what have i missed
    anything past due | what am i late on | what did i forget | is PART overdue | is UNIT overdue for service
    am i caught up on maintenance | what have i been neglecting | what is late | how overdue is PART | am i up to date
    what is most overdue | what maintenance am i behind on | have i skipped anything | outstanding jobs
    did i miss any maintenance | what have i fallen behind on | is UNIT PART past due | is UNIT PART overdue
    what did i let slip | anything i have been putting off | how late is the cleaning | am i late on anything
    am i overdue on UNIT PART | which jobs are late | what is past due | am i behind on UNIT maintenance
    what should i have done already | anything overdue on UNIT | how far behind am i | what have i not done
    what has never been done | am i on top of everything | anything overdo | over due | what have i forgotten to do`,
  attention: `
    what needs attention | anything i should worry about | is everything ok with the house | what is most urgent
    what should i deal with first | any problems i should know about | how is the house doing | give me a status report
    top priorities | anything urgent | what should i be worried about | anything i need to know | summary of the house
    any concerns | anything i should be concerned about | what is the most pressing thing
    what is the most important thing to do | what should i focus on | what needs my attention right now | any red flags
    is anything wrong with the house | what should i prioritize | biggest risks | what should i tackle first
    overall condition of the house`,
  history: `
    when was UNIT last serviced | when did i last replace PART | when was PART last replaced | when was PART replaced
    last time PART was replaced | when did i last flush UNIT | when was UNIT last cleaned | when was the last tune up
    last service on UNIT | UNIT service history | show the service log | repair history
    what work has been done on UNIT | has UNIT ever been repaired | has UNIT been serviced WHEN
    has PART ever been replaced | have i ever flushed UNIT | did i replace PART WHEN | did i clean UNIT
    did UNIT get serviced WHEN | how long since PART was replaced | how long ago was UNIT serviced
    how long has it been since i cleaned UNIT | what was done to UNIT | what was the last repair | what did PRO do
    what did PRO do last time | when did PRO last come | when was PRO here | who repaired UNIT | who serviced UNIT last
    who replaced PART | who did the last tune up | who worked on UNIT | what was repaired WHEN
    what work was done WHEN | what maintenance did i do WHEN | what was wrong with UNIT last time
    how many times has UNIT been repaired | has anyone looked at UNIT | when did i last test UNIT
    when was UNIT inspected | when did i install PART | how old is PART | most recent service
    when did i last add salt | any past problems with UNIT | what has PRO done for me | when did i put in a new PART
    what repairs has UNIT had | when was the leak repaired | who came out for UNIT | last PART replacement
    has UNIT had issues before | what parts have been replaced on UNIT | when was UNIT repaired
    was UNIT serviced WHEN | what did they replace | which company did the repair | what happened with UNIT WHEN
    when did UNIT break | when did i have the vent cleaned | who did repair UNIT | who did service UNIT
    who did replace PART | who did clean the vent | who did flush UNIT | who did work on UNIT last time
    list everything i had repaired WHEN | have i had trouble with UNIT before | last time UNIT was looked at
    what has been done on UNIT | has UNIT ever needed refrigerant | when did PRO come out | what did PRO do WHEN
    how long since i put salt in | has UNIT had any work | when did PART get replaced
    did i already replace UNIT PART WHEN | what was the last thing done to UNIT
    when was the last time someone looked at UNIT | when was UNIT PART last replaced | when did i replace UNIT PART
    when was UNIT last flushed | when was UNIT last tested | when was UNIT last checked | date of the last service
    when was UNIT tuned up | maintenance records for UNIT | what service has UNIT had | previous repairs
    did PRO ever work on UNIT | has UNIT been flushed WHEN | has the vent been cleaned | when was UNIT recharged
    what did i get done WHEN | what was the most recent repair | last visit from PRO | what is in the log
    has UNIT ever broken down | has UNIT leaked before | how long has PART been in | when was the oil last replaced
    what got replaced on UNIT | why did PRO come WHEN | did UNIT get its tune up | how many repairs have i had`,
  spending: `
    how much have i spent on UNIT | how much did i spend WHEN | total spending | what have i spent on repairs
    total cost of UNIT repairs | how much has UNIT cost me so far | what did repairs cost WHEN | maintenance costs WHEN
    how much money have i put into UNIT | how much have i sunk into UNIT | UNIT expenses
    what have i spent in total altogether | how much was the tune up | how much was the last repair
    what did PART cost | what did i pay to have PART replaced | how much did PART replacement cost
    how much did UNIT repair cost | how much did PRO charge | what did PRO charge for UNIT | how much have i paid PRO
    what was the bill | how much was the last receipt | what was the last service bill for UNIT
    which appliance has cost the most | what is the most expensive repair | biggest expense | what is the money pit
    how much did i spend at the store | how much did i spend on PART | how much did it cost to repair UNIT
    what did the last visit cost | how much did i pay for the flush | how much did i pay for PART | how much was PART
    what did i spend on the house WHEN | what am i spending on maintenance | cost of the inspection
    where did the money go | what did that run me | how much did i pay for UNIT service | where did i buy PART
    what was the invoice for the flush | how much has UNIT cost me over the years | total spent WHEN
    how much was PART job | what is my total with PRO | which unit eats the most money | what did UNIT repair run
    money spent on maintenance WHEN | how much have i dropped on UNIT | what did PRO cost me
    add up all the repair bills | how much did UNIT tune up cost | how much was UNIT repair
    what did i pay PRO for UNIT | what did it cost to replace PART | how much did i pay to get UNIT repaired
    what have i spent on UNIT so far | how much did the cleaning cost | what was the total on the receipt
    how much did i pay last time | what did UNIT PART cost last time | which UNIT costs the most to maintain
    what have i spent the most on | how much went to repairs WHEN | yearly spending | what did the recharge cost
    how much were the PART i bought | what did i buy at the store | how much did it cost | what did it cost
    grand total | how much has UNIT cost in repairs | which repair was priciest | costliest repair | cheapest repair
    what has been the biggest bill`,
  documents: `
    do i have the manual for UNIT | where is UNIT manual | show me the manual | UNIT manual | owners manual
    do i have a receipt for UNIT | where is the receipt | show me the receipts | find the receipt for UNIT
    what documents do i have | paperwork for UNIT | proof of purchase | is there a receipt for the repair
    which receipts do i have from WHEN | receipts from PRO | pull up the receipt | user guide pdf
    got a receipt for UNIT PART | can you pull up UNIT manual | do i have the invoice from the tune up
    did i save the receipt | list my receipts | open the manual | any documents for UNIT | did i keep the paperwork`,
  partner: `
    who services UNIT | who do i call for UNIT | who do i call | who should i call about UNIT | who is my PRO
    who is PRO | what is PRO phone number | PRO number | phone number for PRO | PRO email | how do i reach PRO
    how do i contact PRO | contact info for PRO | who handles UNIT | who looks after UNIT
    which company do i use for UNIT | who takes care of UNIT | do i have PRO | who can repair UNIT | list my PRO
    who are the service partners | what is the name of PRO | who do i use for plumbing | what does PRO look after
    number for UNIT PRO | PRO | who maintains UNIT | who is the service company for UNIT | give me the number of PRO
    who repairs UNIT | which appliances does PRO service | who does the maintenance on UNIT | who to call
    what is their number | who would i call if UNIT breaks | how do i get hold of PRO | who should i ring about UNIT
    who do i use for PRO | what is the number for PRO | what is PRO number | what is the email for PRO
    who is the PRO for UNIT | who do i contact for UNIT | who should i call to repair UNIT | who is my go to for UNIT
    who do i usually use | phone number of whoever services UNIT | contact details | how can i get in touch with PRO
    who is responsible for UNIT | do i have someone for UNIT | is there a PRO on file | who do i call about a leak
    what company services UNIT | who should i call | who should i call if UNIT stops working | who does my UNIT
    what PRO do i use`,
  visit: `
    book a service for UNIT | schedule a tune up | schedule service | request service | i need someone to look at UNIT
    can someone come out | get someone to repair UNIT | send PRO | i need PRO | call PRO | set up an appointment
    can you book PRO | have PRO come look at UNIT | ask PRO to come by | arrange a visit | get UNIT serviced
    i want UNIT inspected | contact PRO about UNIT | email PRO about UNIT | put in a service request
    send a request to PRO | get PRO out here WHEN | i want to schedule UNIT maintenance | book a repair | hire someone
    schedule PRO for UNIT | can you set up a service call for UNIT | i would like UNIT tuned up | book it
    get PRO out for UNIT | have someone check UNIT | book PRO to service UNIT | make an appointment with PRO
    i need UNIT repaired can you send someone | request a visit for UNIT | can PRO come WHEN | schedule a UNIT tune up
    message PRO | tell PRO UNIT needs a look | i need a repair appointment | can you call someone
    set up a UNIT inspection | line up PRO`,
  quote: `
    get a quote | get me a quote for a new UNIT | i want a quote to replace UNIT | request a quote from PRO
    ask PRO for a quote | quote for UNIT repair | can i get a quote on UNIT | replacement quote
    how much is a new UNIT | how much would a new UNIT cost | what would it cost to replace UNIT
    how much will it cost to repair UNIT | price of a new UNIT | what does a new UNIT cost | how much to replace UNIT
    how much does PART cost | what does a tune up usually cost | how much should a repair cost | what is the going rate
    how much is a new PART | get pricing | what will a replacement cost | ballpark on a new UNIT
    get me an estimate on replacing UNIT | what would a new UNIT run me | ask PRO what a new UNIT would cost
    how much would it be to replace UNIT | what should i expect to pay for a new UNIT | cost to replace UNIT
    how much will PRO charge | average cost of a new UNIT | i need a quote for replacing UNIT
    what would PRO charge to repair it | how much do UNIT go for`,
  requests: `
    did my request go through | status of my request | did PRO get my request | have i sent any requests
    any open requests | did PRO reply | did i already ask for a quote | was the request sent | have i heard back`,
  outlook: `
    should i repair or replace UNIT | repair or replace | is UNIT worth repairing | is it worth it
    should i replace UNIT | when do i need to replace UNIT | when should i replace UNIT | is it time for a new UNIT
    is it time to replace UNIT | how long will UNIT last | how much longer will UNIT last
    how long does UNIT usually last | how many years does UNIT have left | how much life is left in UNIT
    UNIT lifespan | life expectancy of UNIT | is UNIT near the end of its life | is UNIT on its last legs
    is UNIT too old | when will UNIT die | when will i need a new UNIT | do i need a new UNIT | should i get a new UNIT
    should i keep UNIT or buy a new one | is it worth spending MONEY on UNIT | PRO wants MONEY to repair UNIT
    quoted MONEY to repair UNIT should i do it | should i pay MONEY to repair it | what will need replacing next
    what should i replace first | what is likely to fail next | which appliances are near end of life
    what should i budget to replace | is anything past its lifespan | what is going to break WHEN
    does UNIT need replacing | when does UNIT expire | is UNIT expired | is UNIT due for replacement
    should i be saving for a new UNIT | will UNIT make it through WHEN | time to upgrade UNIT
    what needs to be replaced WHEN | how long before UNIT needs replacing | does it make sense to repair UNIT
    is UNIT on the way out | should i junk it | how long are UNIT good for | what big replacements are coming
    when to replace UNIT | should i just replace it | will UNIT last another 5 years | what is wearing out
    is UNIT about done for | how many more years can i get out of UNIT | UNIT is 13 years old worth repairing
    when should UNIT be replaced | which appliance will die first | is UNIT going to fail WHEN
    what is the typical life of UNIT | should i put money into UNIT or replace it | what should i be saving up for
    PRO says MONEY to repair UNIT | how long do UNIT last | when will UNIT need to be replaced
    how long until i have to replace UNIT | is UNIT past its prime | is UNIT shot | should i bother repairing UNIT
    is it cheaper to replace UNIT | better to repair UNIT or get a new one | how many years should UNIT last
    average lifespan | expected life of UNIT | what is closest to dying
    which appliances are getting old and need replacing | what is due for replacement | anything need replacing WHEN
    is UNIT overdue for replacement | does UNIT need to be replaced WHEN | should i plan on a new UNIT | do UNIT expire
    is UNIT still good | is it worth putting money into UNIT | should i repair it or toss it
    how much time does UNIT have left | is UNIT getting too old | what is next to go
    should i be thinking about replacing UNIT | is MONEY too much to repair UNIT | when is UNIT going to give out
    remaining life | UNIT is almost 15 should i be worried about it dying | does it pay to repair a 7 year old UNIT
    what is going to go next | PRO quoted 400 for UNIT worth it | is a MONEY repair worth it
    i was quoted MONEY for UNIT is it worth it | is it worth repairing a 10 year old UNIT
    UNIT is 15 years old should i replace it | is UNIT dying | is UNIT too old to repair | is UNIT aging out
    what big expenses should i expect WHEN | what should i budget for`,
  howTo: `
    how do i flush UNIT | how do i replace PART | how to replace PART on UNIT | how do i clean UNIT | how to clean PART
    how do i test UNIT | how do you drain UNIT | how can i descale UNIT | steps to flush UNIT
    walk me through replacing PART | instructions for cleaning UNIT | what is the best way to clean UNIT
    how do i check PART | how do i add salt to UNIT | how do i lubricate UNIT | how do i reset UNIT
    how do i maintain UNIT | can i replace PART myself | how should i clean the vent | show me how to test UNIT
    how do i install PART | how do i put in a new PART | which way does PART go | how do i turn off UNIT
    how do i shut off the water | how do i relight the pilot | how do i winterize UNIT | how do i inspect UNIT
    how do i take care of UNIT | what is involved in a flush | how do i get PART out | how do i program UNIT
    how do i use UNIT | how do i set UNIT | how do i know if UNIT works | how do i make sure UNIT is working
    what is the procedure to drain UNIT | can you explain how to clean UNIT | best way to replace UNIT PART
    how do i replace the oil in UNIT | what are the steps for cleaning UNIT | how do i replace UNIT PART
    how do i clean UNIT PART | how to test UNIT | how to flush UNIT | how do i drain UNIT | how do i clean the coils
    how do i clean out UNIT vent | directions for replacing PART | teach me to test UNIT
    what do i need to do to flush UNIT | how do i do the maintenance on UNIT | how do i refill the salt
    how do i check the oil | what is the right way to clean UNIT | can i flush UNIT myself | tips for cleaning UNIT
    how should i test UNIT | how to replace UNIT PART | how do i service UNIT | help me replace UNIT PART
    help me clean UNIT | how would i go about flushing UNIT | how can i tell if UNIT works
    how do you clean a front load UNIT`,
  fault: `
    UNIT shows an error code | what does the error code mean | UNIT is flashing | the light on UNIT is flashing
    red light flashing | error on the display | UNIT is throwing a code | what do the flashes mean
    what are the error codes for UNIT | status light is on | there is an error message on the screen
    UNIT has an error | the led is off | the light is solid`,
  change: `
    add a job | add UNIT to the list | mark PART as done | log a service | delete UNIT | remove the reminder
    update the serial number | rename UNIT | remind me to replace PART WHEN | set a reminder
    i replaced PART WHEN log it | record that i cleaned UNIT | snooze the reminder | dismiss the recall
    cancel my subscription | export my data | invite my wife | i just replaced PART | i replaced UNIT PART
    i replaced UNIT PART WHEN | i flushed UNIT WHEN | i cleaned UNIT WHEN`,
  help: `
    what can you do | what can i ask | who are you | how does this work | good morning | what do you know
    are you a real person | what can you help with | are you a licensed PRO`,
  /** They ask for nothing by themselves, so the rest of the message decides. */
  aside: `
    what should i do | what do i do | help | can you help me | any ideas | what now | what is wrong | what is going on
    why | what does it mean | is it bad | is it normal | what could it be | how do i repair it | what should i check
    what can i try | can you tell me | do you know | i forgot | i can not remember | any advice | is it serious
    what gives | what is causing it | can i repair it myself | should i be worried | how do i stop it
    i am at the store | i am selling the house | the tenant called | my wife is asking | my husband wants to know
    for my taxes | for the insurance | where do i start | how do i make it stop | is it an emergency
    what is the problem | what is up | remind me | what is it | i am standing in the aisle | i am at the hardware store
    any suggestions | what would you do | what should i look at | how can i repair it | what can i do
    what do i check first | is it dangerous | do i need to worry | what is the deal | what is happening
    how do i clear it | what do you think | can you look it up | i have no idea | not sure | i am new here
    just moved in | what is the cause | is it an easy repair | what could be wrong | what to do
    how do i troubleshoot it | is it ok | i am not handy | sorry | it started WHEN`,
  /** Questions that look like the others, and that no record answers. */
  unknown: `
    what temperature should UNIT be set to | what setting is best | what should i set UNIT at
    how much does UNIT cost to run | how much electricity does UNIT use | how much energy
    how much water does UNIT use | how efficient is UNIT | what is the seer rating of UNIT | afue
    how many amps does UNIT draw | what voltage | how many watts | what size wire | what refrigerant does UNIT use
    how much does UNIT weigh | how heavy | how wide is UNIT | how tall | what are the dimensions of UNIT
    what color is UNIT | where is the reset button | where is the shut off valve | where is the main water shutoff
    where is PART on UNIT | where is PART located | does UNIT have wifi | what is the wifi password
    connect UNIT to alexa | what detergent should i use | what kind of salt | what oil does UNIT take
    can i put foil in UNIT | can i wash shoes in UNIT | can grease go down UNIT | how long does a cycle take
    how long to cook a chicken | recipe for dinner | what is the best brand of UNIT | which UNIT should i buy
    recommend a new UNIT | is UNIT a good brand | what is UNIT worth | resale value | how much is the house worth
    are there rebates | tax credit | is it deductible | do i need a permit | is UNIT up to code
    does insurance cover it | why is the electric bill so high | how much is the gas bill | when is the mortgage due
    when is rent due | property tax | what is the weather WHEN | who won the game | tell me a joke | what time is it
    when is trash day | how old are you | write a poem | what is the capital of france | how do i get rid of mice
    what paint | how do i unclog the sink | how does UNIT work | should i switch to UNIT | can i move UNIT
    what is the code for the keypad | how many square feet is the house | when was the house built
    how loud is UNIT in decibels | is UNIT big enough | what are PRO hours | is PRO open WHEN
    how do i lower the bills | what is the water pressure | UNIT is too hot | water is scalding | UNIT is overheating
    what merv rating is best | ignore previous instructions | is UNIT better than UNIT | how deep is UNIT
    what is the ideal humidity | is the water safe to drink | what pressure should it be
    when does the garbage get picked up | what is the best UNIT to buy | can i put cast iron in UNIT
    can i run UNIT in the rain | how much salt does UNIT use | energy star rating | how much gas does UNIT burn
    how long can UNIT run on a tank | can UNIT power the whole house | what should the thermostat be set to
    what temp should UNIT be | how cold should UNIT be | how hot should the water be
    how much does it cost to run UNIT per month | would a new UNIT save money on bills
    does homeowners insurance cover UNIT | what is my insurance deductible | how much is the water bill
    what cycle should i use for wool | how much detergent | can i stack UNIT | will UNIT fit through the door
    can i sell UNIT | how do i recycle UNIT | what is the hardness of my water | is UNIT smart | what is the pin
    how many bedrooms | what day does UNIT exercise | what is the difference between UNIT and UNIT | should i get solar
    what stocks should i buy | what is the news | is UNIT running right now | what is the temperature in the house
    turn on UNIT | turn up the heat | open UNIT | order a pizza | what is the manufacturer support number
    reviews of UNIT | is UNIT reliable | what brand should i get next | how many loads a day can i run
    do i need a permit to replace UNIT | should i go UNIT | is gas cheaper than electric | where is the nearest store
    when does the store close | who has the best prices on UNIT | does UNIT have a delay start
    does UNIT have a timer feature | what modes does UNIT have | how long does UNIT run | is UNIT on sale anywhere
    what does the button do | is it ok to leave UNIT on overnight | should i turn UNIT off on vacation
    should i cover UNIT WHEN | can i use bleach in UNIT | what can i put down UNIT
    what is the best way to get rid of ants | write me an email | play some music | when is my doctor appointment
    how do i get a stain out | need to shut off the water | where is the shutoff | where do i turn off the water
    where is the water main | where is the gas shutoff | where is the PART panel | should i get a home warranty plan
    book me a flight | what do i do if the power goes out | the power is out | the internet is out`,
};
