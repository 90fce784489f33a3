/** Models and trims that are written both ways, each as its English and Korean spellings. */
export const vehicleNames: readonly (readonly string[])[] = `
Avante 아반떼 아반테|Sonata 쏘나타 소나타|Grandeur 그랜저 그랜져|Casper 캐스퍼|Venue 베뉴|Kona 코나
Tucson 투싼 투산|SantaFe 싼타페 산타페|Palisade 팰리세이드 펠리세이드|Staria 스타리아|Ioniq 아이오닉
Nexo 넥쏘|Porter 포터|Morning 모닝|Ray 레이|Seltos 셀토스|Niro 니로|Sportage 스포티지
Sorento 쏘렌토 소렌토|Carnival 카니발|Tasman 타스만|Bongo 봉고|Mohave 모하비|Torres 토레스
Tivoli 티볼리|Korando 코란도|Rexton 렉스턴|Actyon 액티언|Musso 무쏘|Koleos 콜레오스|Grand 그랑 그랜드
Arkana 아르카나|Scenic 세닉|Trax 트랙스|Trailblazer 트레일블레이저|Traverse 트래버스|Colorado 콜로라도
K3 케이3|K5 케이5|K8 케이8|K9 케이9|G70 지70|G80 지80|G90 지90|GV 지브이|EV 이브이|QM6 큐엠6
AClass A클래스 에이클래스|CClass C클래스 씨클래스|EClass E클래스 이클래스|SClass S클래스 에스클래스
Series 시리즈|Class 클래스|Maybach 마이바흐|Model 모델|Cybertruck 사이버트럭|Camry 캠리|Prius 프리우스
Sienna 시에나|Crown 크라운|Alphard 알파드|RAV4 라브4|Cayenne 카이엔|Macan 마칸|Panamera 파나메라
Taycan 타이칸|Golf 골프|Tiguan 티구안|Touareg 투아렉|Jetta 제타|Atlas 아틀라스|Cooper 쿠퍼
Countryman 컨트리맨|RangeRover 레인지로버|Defender 디펜더|Discovery 디스커버리|Explorer 익스플로러
Mustang 머스탱|Bronco 브롱코|Wrangler 랭글러|Cherokee 체로키|Accord 어코드|Odyssey 오딧세이
Aviator 에비에이터|Nautilus 노틸러스|Escalade 에스컬레이드|Atto 아토|Sealion 씨라이언
Hybrid 하이브리드 HEV|Electric 일렉트릭|Gasoline 가솔린|Diesel 디젤|Turbo 터보|Coupe 쿠페
Calligraphy 캘리그래피|Inspiration 인스퍼레이션|Exclusive 익스클루시브|Prestige 프레스티지
Premium 프리미엄|Modern 모던|Smart 스마트|Signature 시그니처|Noblesse 노블레스|Gravity 그래비티
Trendy 트렌디|Earth 어스|Air 에어|Sport 스포츠|Luxury 럭셔리|Avantgarde 아방가르드|Ultra 울트라
LongRange 롱레인지|Standard 스탠다드|Performance 퍼포먼스|Quattro 콰트로|Executive 이그제큐티브`
  .trim()
  .split(/[|\n]/)
  .map(group => group.split(' '));
