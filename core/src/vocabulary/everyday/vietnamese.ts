export const vietnamese = {
  ingredients: `
    ascorbat axit bào bánh bắp bí bột bún bưởi cam canh canxi caramen cải chanh chiết chuối cốm cốt củ dâu dầu dấm
    dinatri dưa dứa gấc gạo gia giấm giò gừng hành hạt hẹ hồi hương kali kẽm kẹo khoai khoáng lá lạp liệu lứt magie
    măng mận mật men miến mía mít mononatri môn mỡ muối mứt natri nấm nếp nghệ ngò ngô nha nhãn nho nước ớt
    pentanatri phở quất quả quế rau riêu riềng rong rô sấu sắn sắt sả sen sốt súp táo tắc thảo thạch thịt tiêu tinh
    tía tỏi trà trái tương vani vải xi xích xoài xuất xúc xương đào đạm đậu đường`,
  others: `
    an ánh ăn bao bằng bảo béo biến biển biệt bì bình bổ bởi cao cay các cách cấp chai chất chế chiên chín chỉ chỉnh
    cho chống chua có cô công cơ của dày dẫn dùng dụng ép giống giữ gói hàm hạn hiệu hoặc hóa hỗn hợp hộp huyện hút
    hướng hữu iốt kết khác khẩu khi khiết khô không khối là làm lát lạnh lên liên loại lọc luyện lượng lý màu mát
    mềm miếng mở muối muỗng mùi nam năng nắng nạc ngày ngọt nguyên nhà nhân nhập nhẹ nhiên nhiệt nhóm nhũ nơi nội
    nướng oxy ổn pha phân phần phẩm phố phối phường phụ quản quận rang ráo sau sánh sấy sản sạch sôi số sợi sung sử
    tách tây tại tạo thay thành thái theo thêm thế thể thoáng thô thơm thực tiếp tiệt tím tính tỉnh tịnh tổng tránh
    trắng trên trong trộn trước trực tuổi tùy tươi từ tự ty uống và vàng vào vật việt vị vỏ với xanh xay xã xốp xuất
    xứ xử đá đã đạt đặc đen đến để điều điện địa định đóng đông đỏ độ đun được`,
};
